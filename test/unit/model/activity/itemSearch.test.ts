import { getVoteSearchTerm } from '@/model/activity/itemSearch';

it.each([
  { input: 'Night Trains Bill', expected: 'night' },
  { input: 'bus bill third reading amendments', expected: 'bu' },
  { input: 'Children’s Bill', expected: 'children' },
  { input: 'third reading', expected: 'reading' },
])('sends the votes source "$expected" for "$input"', ({ input, expected }) => {
  expect(getVoteSearchTerm(input)).toBe(expected);
});
