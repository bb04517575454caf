import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, getUkDate } from './calendarDate';

const ukTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  hour: '2-digit',
  minute: '2-digit',
});

/** "7 January 2027" */
export function formatLongDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

/** "7 Jan 2027" */
export function formatShortDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** "Thu 7 Jan", for rows below a month heading. */
export function formatWeekdayDate(date: CalendarDate): string {
  return format(parseISO(date), 'EEE d MMM');
}

/** "7 January" */
export function formatDayAndMonth(date: CalendarDate): string {
  return format(parseISO(date), 'd MMMM');
}

/** "January 2027" */
export function formatMonth(date: CalendarDate): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** "7 January 2027 at 14:05", in UK time. */
export function formatTimestamp(timestamp: number): string {
  return `${formatLongDate(getUkDate(timestamp))} at ${ukTimeFormat.format(timestamp)}`;
}
