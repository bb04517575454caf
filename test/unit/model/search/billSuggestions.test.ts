import { getDebatedBillName } from '@/model/search/billMentions';
import { findBillSuggestions } from '@/model/search/billSuggestions';

const SITTING_DATES = { 1: ['2024-03-01', '2024-03-08'], 2: ['2026-03-01'] };

const SOURCES = {
  findBillsByName: async (title) =>
    title === 'Ferries Bill'
      ? [
          { billId: 1, title, lastActiveDate: '2024-05-01' },
          { billId: 2, title, lastActiveDate: '2026-05-01' },
        ]
      : [],
  getBillStages: async (billId) => [
    { id: billId, name: '2nd reading', house: 'Commons', sittingDates: SITTING_DATES[billId] },
  ],
};

async function suggestBills(dates, billName = 'Ferries Bill') {
  const mentions = dates.map((date) => ({ billName, date, snippet: '', excerptSnippet: null }));
  const suggestions = await findBillSuggestions(() => SOURCES, mentions);
  return suggestions.map(({ billId, mentionCount }) => ({ billId, mentionCount }));
}

it('adds up the mentions on all of a bill’s sitting days', async () => {
  expect(await suggestBills(['2024-03-08', '2024-03-08', '2024-03-01'])).toEqual([
    { billId: 1, mentionCount: 3 },
  ]);
});

it('does not add up the mentions of two bills with one name', async () => {
  expect(await suggestBills(['2026-03-01', '2026-03-01', '2024-03-01'])).toEqual([]);
});

it('suggests two bills with one name, the more mentioned first', async () => {
  const dates = [
    ...Array(3).fill('2026-03-01'),
    '2024-03-08',
    '2024-03-08',
    '2024-03-01',
    '2024-03-01',
  ];

  expect(await suggestBills(dates)).toEqual([
    { billId: 1, mentionCount: 4 },
    { billId: 2, mentionCount: 3 },
  ]);
});

it('suggests no bill that the Bills API does not know', async () => {
  expect(await suggestBills(Array(3).fill('2024-03-01'), 'Feries Bill')).toEqual([]);
});

it.each([
  { input: 'Ferries (Fares) Bill (Second sitting)', expected: 'Ferries (Fares) Bill' },
  { input: 'Ferries Bill [Lords] (Money)', expected: 'Ferries Bill [Lords]' },
  { input: 'Ferries Bill: Instruction', expected: 'Ferries Bill' },
  { input: 'Energy Bill Support', expected: null },
  { input: 'Joint Committee on the Draft Ferries Bill', expected: null },
])('reads the debate "$input" as on the bill $expected', ({ input, expected }) => {
  expect(getDebatedBillName(input)).toBe(expected);
});
