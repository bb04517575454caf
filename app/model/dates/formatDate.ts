import { type CalendarDate, getUkDate } from './calendarDate';

function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  // A date without a time parses as midnight UTC.
  const format = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (date) => format.format(Date.parse(date));
}

const ukTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  hour: '2-digit',
  minute: '2-digit',
});

/** "7 January 2027" */
export const formatLongDate = createDateFormatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** "7 Jan 2027" */
export const formatShortDate = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "Thu 7 Jan", for rows below a month heading. */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** "7 January" */
export const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'long' });

/** "January 2027" */
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });

/** "7 January 2027 at 14:05", in UK time. */
export function formatTimestamp(timestamp: number): string {
  return `${formatLongDate(getUkDate(timestamp))} at ${ukTimeFormat.format(timestamp)}`;
}
