/** A UK calendar date as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;

export const BEFORE_ALL_DATES: CalendarDate = '1000-01-01';

const DAY_MS = 86_400_000;

const ukDateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Returns the date in the UK at `timestamp`, whatever the device's time zone. */
export function getUkDate(timestamp: number): CalendarDate {
  return ukDateFormat.format(timestamp).split('/').reverse().join('-');
}

export function getToday(): CalendarDate {
  return getUkDate(Date.now());
}

// A date without a time parses as midnight UTC, where every day has 24 hours.
function toCalendarDate(utcTimestamp: number): CalendarDate {
  return new Date(utcTimestamp).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && toCalendarDate(timestamp) === text;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getMonthStart(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function getMonthEnd(month: CalendarMonth): CalendarDate {
  const nextMonth = getMonth(addCalendarDays(getMonthStart(month), 31));
  return addCalendarDays(getMonthStart(nextMonth), -1);
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** A comparator for `sort`, which keeps the order of equal dates. */
export function compareNewestFirst(
  first: { date: CalendarDate },
  second: { date: CalendarDate },
): number {
  return Number(first.date < second.date) - Number(first.date > second.date);
}
