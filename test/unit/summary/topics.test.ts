import { findTopicItems, findTopics } from '@/summary/topics/topics';

const SEAT_NAME = 'Northwold and Eastmere';

function buildSpeechItem(fullText, title = 'Topical Questions') {
  return { type: 'speech', title, fullText, excerpt: '' };
}

/** The topics of three speeches that each hold `text`. */
function findTerms(text, title?) {
  const speeches = Array.from({ length: 3 }, () => buildSpeechItem(text, title));
  return findTopics(speeches, SEAT_NAME).map(({ term }) => term);
}

it.each([
  { input: 'I care about social care.', expected: 'social care' },
  {
    input: 'What of the personal independence payment?',
    expected: 'personal independence payment',
  },
  { input: 'They worry about the cost of living.', expected: 'cost of living' },
  { input: 'It is about <em>flood</em> <span id="4"></span>defences.', expected: 'flood defences' },
  { input: 'It is about flood\u00a0defences.', expected: 'flood defences' },
])('finds "$expected" in "$input"', ({ input, expected }) => {
  expect(findTerms(input)).toEqual([expected]);
});

it.each([
  'The hon. Member for Rasen Wolds (Leonard Whitlow) is right.',
  'The hon. Member for Rasen Wolds is right about Rasen Wolds.',
  'The Members for Tarn (Grace Odukoya), for Ouse Bridge (Graham Pellew) and for Rasen Wolds are right.',
  'The Member for the Vale of Wend is right.',
  'The Member for Wend Valley, Tarn and Ouse Bridge is right about Ouse Bridge.',
])('takes no colleague or seat from "%s"', (input) => {
  expect(findTerms(input)).toEqual([]);
});

it.each([
  'I thank my hon. Friend and the Secretary of State for giving way.',
  'It is in the Official Report.',
  'I refer to the Register of Members’ Financial Interests.',
  'It is in the money resolution.',
  'Thank you.\r\n<em>Question put and agreed to.</em>\r\nIt is about flood defences.',
])('takes no procedure from %j', (input) => {
  expect(findTerms(input)).toEqual([]);
});

it.each([
  'It is for the United Kingdom.',
  'It is for the Home Office.',
  'It is for the Liberal Democrats.',
])('takes no country, department or party from "%s"', (input) => {
  expect(findTerms(input, input)).toEqual([]);
});

it.each([
  'They would leave Europe.',
  'They want to ban pavement parking.',
  'They are for banning pavement parking.',
])('takes no stance from "%s"', (input) => {
  expect(findTerms(input)).toEqual([]);
});

it('takes a single word as a subject when a debate is named after it', () => {
  expect(findTerms('It is about dentistry.', 'Dentistry')).toEqual(['dentistry']);
});

it('takes no single word that no title holds', () => {
  expect(findTerms('It is about dentistry.')).toEqual([]);
});

it('leaves out the member’s own seat', () => {
  expect(findTerms('In Northwold.', 'Buses: Northwold')).toEqual([]);
});

it('takes no term from a witness’s answer', () => {
  expect(
    findTerms('Why?\r\n<em><strong>Dr Furst:</strong></em> It is about flood defences.'),
  ).toEqual([]);
});

it('takes no term from a minister’s answer or a department’s name', () => {
  const question = {
    type: 'question',
    title: 'Village Halls',
    excerpt: 'To ask the Secretary of State for Rural Affairs, how many village halls there are.',
    answerExcerpt: 'It is about record investment.',
  };

  expect(findTopics([question, question, question], SEAT_NAME)).toEqual([
    { term: 'village halls', count: 3 },
  ]);
});

it('counts a term once for each speech', () => {
  const speeches = ['Flood defences, flood defences.', 'On flood defences.'].map((text) =>
    buildSpeechItem(text, 'Flood Defences'),
  );

  expect(findTopics(speeches, SEAT_NAME)).toEqual([{ term: 'flood defences', count: 2 }]);
});

it('lists a topic’s speeches without those that hold its words apart', () => {
  const counted = buildSpeechItem('On Social care.');
  const others = ['I care about social housing.', 'It is social. Care is needed.'].map((text) =>
    buildSpeechItem(text),
  );

  expect(findTopicItems([...others, counted], 'social care')).toEqual([counted]);
});

it('takes one topic from two forms of a word', () => {
  expect(findTerms('In Israel, for the Israeli.', 'Israel: Israeli Elections')).toEqual(['Israel']);
});

it('takes a name that a title holds, whatever word precedes it', () => {
  expect(findTerms('What was paid to Tarnworks?', 'Grants: Tarnworks')).toEqual(['Tarnworks']);
});

it('takes a name from within a longer phrase', () => {
  const speeches = ['errors', 'technology procured', 'results'].map((ending) =>
    buildSpeechItem(`It is about Facial Age Estimation ${ending}.`),
  );

  expect(findTopics(speeches, SEAT_NAME)).toEqual([{ term: 'Facial Age Estimation', count: 3 }]);
});

it('takes no name from the capital that starts a sentence', () => {
  expect(findTerms('Ban it. Ban it now.', 'Fireworks Ban')).toEqual([]);
});

it('takes two words that occur twice when a title holds the second', () => {
  const speeches = ['It is for egg donors.', 'It is about egg donors.'].map((text) =>
    buildSpeechItem(text, 'IVF: Donors'),
  );

  expect(findTopics(speeches, SEAT_NAME)).toEqual([{ term: 'egg donors', count: 2 }]);
});

it('takes no part of a longer name when another subject is clear', () => {
  expect(
    findTerms(
      'It is about flood defences, says UK Research and Innovation.',
      'Flood Defences: Innovation',
    ),
  ).toEqual(['flood defences']);
});
