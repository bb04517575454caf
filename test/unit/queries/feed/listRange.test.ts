import { getOlderStartDate } from '@/queries/feed/listRange';

const RANGE = { startDate: '2026-10-13', endDate: '2027-01-10' };
const OLDER = { itemDate: '2025-03-09', gapDate: '2026-08-20' };

it.each([
  {
    name: 'the month of the nearer gap',
    input: { older: OLDER, gaps: [] },
    expected: '2026-08-01',
  },
  {
    name: 'nothing at the end of the record',
    input: { older: { itemDate: null, gapDate: null }, gaps: [] },
    expected: null,
  },
  {
    name: 'nothing while its last date is loading',
    input: { older: OLDER, gaps: [{ ...RANGE, status: 'loading' }] },
    expected: null,
  },
  {
    name: 'the next saved row after a failure',
    input: { older: OLDER, gaps: [{ ...RANGE, status: 'failed' }] },
    expected: '2025-03-01',
  },
])('extends a list to $name', ({ input, expected }) => {
  expect(getOlderStartDate(input, RANGE)).toBe(expected);
});
