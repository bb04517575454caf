import { splitAtGlossaryTerms } from '@/model/activity/glossary';

it.each([
  {
    input: 'Flood Bill: Reasoned Amendment to Second Reading',
    expected: ['Reasoned amendment', 'Second reading'],
  },
  {
    input: 'Draft Medical Devices (Fees Amendment) Regulations 2026',
    expected: ['Statutory instrument'],
  },
  { input: "Private Members' Bill (Ballot Bill)", expected: ['Ballot bill'] },
  { input: "Private Members' Bill (under the Ten Minute Rule)", expected: ['Ten-minute rule'] },
  { input: 'Foreign Affairs Committee: membership change', expected: [] },
  { input: 'Flood Bill Committee: Amdt 4', expected: ['Committee stage', 'Amendment'] },
  { input: "Flood Bill Second Reading: Mr Hale's amendment", expected: ['Reasoned amendment'] },
  { input: 'Motion to disagree with Lords Amendment 6', expected: ['Lords amendment'] },
  { input: 'Divorce, Dissolution and Separation Bill', expected: [] },
  { input: 'Closure motion', expected: ['Closure'] },
  { input: 'Opposition Day: Steelworks Closure', expected: ['Opposition day'] },
])('finds $expected in "$input"', ({ input, expected }) => {
  expect(splitAtGlossaryTerms(input).flatMap(({ term }) => term?.name ?? [])).toEqual(expected);
});

it('keeps every character of the text, in order', () => {
  const segments = splitAtGlossaryTerms('Flood Bill Report Stage: New Clause 4');

  expect(segments.map(({ text }) => text)).toEqual([
    'Flood Bill ',
    'Report Stage',
    ': ',
    'New Clause',
    ' 4',
  ]);
});
