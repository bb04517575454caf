import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A UK calendar date as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;

export const BEFORE_ALL_DATES: CalendarDate = '1000-01-01';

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

function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getMonthStart(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function getMonthEnd(month: CalendarMonth): CalendarDate {
  return toCalendarDate(endOfMonth(parseISO(getMonthStart(month))));
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}
