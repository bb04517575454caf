import { addCalendarDays, type CalendarDate, getEarlierDate, getLaterDate } from './calendarDate';

/** Both dates are included. An open start is `BEFORE_ALL_DATES`. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The `dayCount` days that end with `endDate`. */
export function getLastDays(dayCount: number, endDate: CalendarDate): DateRange {
  return { startDate: addCalendarDays(endDate, 1 - dayCount), endDate };
}

export function includesDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const startDate = getLaterDate(first.startDate, second.startDate);
  const endDate = getEarlierDate(first.endDate, second.endDate);
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return intersectRanges(first, second) !== null;
}

/** Returns the parts of `range` that none of `removedRanges` holds, newest first. */
export function subtractRanges(range: DateRange, removedRanges: DateRange[]): DateRange[] {
  return removedRanges.reduce<DateRange[]>(
    (parts, removed) => parts.flatMap((part) => subtractRange(part, removed)),
    [{ startDate: range.startDate, endDate: range.endDate }],
  );
}

function subtractRange(range: DateRange, removed: DateRange): DateRange[] {
  if (!hasOverlap(range, removed)) return [range];
  const parts: DateRange[] = [];
  if (removed.endDate < range.endDate) {
    parts.push({ startDate: addCalendarDays(removed.endDate, 1), endDate: range.endDate });
  }
  if (removed.startDate > range.startDate) {
    parts.push({ startDate: range.startDate, endDate: addCalendarDays(removed.startDate, -1) });
  }
  return parts;
}
