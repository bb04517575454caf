import { getVoteSearchTerm } from '@/model/activity/itemSearch';

it.each([
  { input: 'Night Trains Bill', expected: 'night' },
  { input: 'bus bill third reading amendments', expected: 'bu' },
  { input: 'Children’s Bill', expected: 'children' },
  { input: 'bus 3rd reading', expected: 'bu' },
  { input: 'second 3rd bill', expected: 'bill' },
  { input: '3rd', expected: 'third' },
  { input: 'third reading', expected: 'reading' },
])('sends the votes source "$expected" for "$input"', ({ input, expected }) => {
  expect(getVoteSearchTerm(input)).toBe(expected);
});
