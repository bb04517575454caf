import { addCalendarDays, getMonthEnd, getUkDate } from '@/model/dates/calendarDate';

it.each([
  { input: '2026-06-30T23:30:00Z', expected: '2026-07-01' },
  { input: '2026-12-31T23:30:00Z', expected: '2026-12-31' },
])('gives the UK date of $input', ({ input, expected }) => {
  expect(getUkDate(Date.parse(input))).toBe(expected);
});

it('adds days across a clock change', () => {
  expect(addCalendarDays('2026-03-28', 2)).toBe('2026-03-30');
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});
