import { createSummary } from '@/summary/summary';
import { findTopics } from '@/summary/topics';

function findTerms(text, title = 'Topical Questions') {
  return findTopics(
    [
      { title, text },
      { title, text },
    ],
    'Northwold and Eastmere',
  ).map(({ term }) => term);
}

it.each([
  { input: 'I care about social care.', expected: ['social care'] },
  {
    input: 'What of the personal independence payment?',
    expected: ['personal independence payment'],
  },
  { input: 'I thank my hon. Friend and the Secretary of State for giving way.', expected: [] },
  { input: 'As the Member for Rasen Wolds (Leonard Whitlow) said.', expected: [] },
  { input: 'They would leave Europe.', expected: [] },
])('finds $expected in "$input"', ({ input, expected }) => {
  expect(findTerms(input)).toEqual(expected);
});

it('takes a single word as a subject when a debate is named after it', () => {
  expect(findTerms('We need dentistry.', 'Dentistry')).toEqual(['dentistry']);
});

it('leaves out the member’s own seat', () => {
  expect(findTerms('In Northwold.', 'Buses: Northwold')).toEqual([]);
});

it('counts a term once for each speech', () => {
  const sources = ['Flood defences, flood defences.', 'On flood defences.'].map((text) => ({
    title: '',
    text,
  }));

  expect(findTopics(sources, '')).toEqual([{ term: 'flood defences', count: 2 }]);
});

it('takes no term from a minister’s answer or a department’s name', () => {
  const question = {
    type: 'question',
    date: '2027-01-05',
    title: '',
    excerpt: 'To ask the Secretary of State for Rural Affairs, how many village halls there are.',
    answerExcerpt: 'Record investment.',
  };
  const coverage = { nextDate: null, endDate: '2027-01-10' };

  const { topics } = createSummary(
    [{ type: 'question', items: [question, question], coverage }],
    {},
    '2027-01-10',
  );

  expect(topics).toEqual([{ term: 'village halls', count: 2 }]);
});
