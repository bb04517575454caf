import { format } from 'date-fns/format';

import { type CalendarDate, getUkDate } from './calendarDate';

// Intl words a date differently on each platform, so it supplies only the UK's time of day.
const ukTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function createDateFormatter(pattern: string): (date: CalendarDate) => string {
  // A time without an offset parses as local time, which is what date-fns formats.
  return (date) => format(new Date(`${date}T12:00:00`), pattern);
}

/** "7 January 2027" */
export const formatLongDate = createDateFormatter('d MMMM yyyy');

/** "7 Jan 2027" */
export const formatShortDate = createDateFormatter('d MMM yyyy');

/** "Thu 7 Jan", for rows below a month heading. */
export const formatWeekdayDate = createDateFormatter('EEE d MMM');

/** "7 January" */
export const formatDayAndMonth = createDateFormatter('d MMMM');

/** "January 2027" */
export const formatMonth = createDateFormatter('MMMM yyyy');

/** "Jan" */
export const formatMonthName = createDateFormatter('MMM');

/** "7 January 2027 at 14:05", in UK time. */
export function formatTimestamp(timestamp: number): string {
  return `${formatLongDate(getUkDate(timestamp))} at ${ukTimeFormat.format(timestamp)}`;
}
