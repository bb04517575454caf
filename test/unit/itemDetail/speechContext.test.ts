import { getPrecedingText } from '@/itemDetail/speech/neighbourText';
import { findSpeechContext } from '@/itemDetail/speech/speechContext';
import { createPassages } from '@/model/debate/passages';

function buildItem(id, memberId, markup = 'Words.') {
  const attribution = { memberId, text: `Member ${memberId}`, portraitUrl: null };
  return { kind: 'text', id, tag: 'hs_Para', markup, attribution, column: null };
}

it('finds a speech whose id differs in case', () => {
  const passages = createPassages([buildItem('a', 1), buildItem('b', 2)]);

  expect(findSpeechContext(passages, { contributionId: 'B', memberId: 2 }).before.itemId).toBe('a');
});

it('takes no neighbour from a nested debate', () => {
  const section = { kind: 'section', id: 's', title: 'Rail Fares' };
  const passages = createPassages([buildItem('a', 1), section, buildItem('b', 2)]);

  expect(findSpeechContext(passages, { contributionId: 'a', memberId: 1 }).after).toBeNull();
});

it.each([
  { input: 'Short.\nAnd whole.', expected: 'Short. And whole.' },
  {
    input: 'I will never say that we agree. We shall write soon.',
    expected: '…We shall write soon.',
  },
  {
    input: 'One sentence that runs on well beyond the limit.',
    expected: '…on well beyond the limit.',
  },
])('ends the preceding text as "$expected"', ({ input, expected }) => {
  const [contribution] = createPassages([buildItem('a', 1, input)]);

  expect(getPrecedingText(contribution, true, 30)).toBe(expected);
});
