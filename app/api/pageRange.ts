import type { ActivityItem, ActivityPage } from '@/model/activity/activity';
import {
  addCalendarDays,
  type CalendarDate,
  getEarlierDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getToday,
} from '@/model/dates/calendarDate';
import type { ActivityPageRequest } from './activityApi';
import { removeDuplicates } from './collections';

export interface PageRange {
  endDate: CalendarDate;
  /** The last date to request: `endDate`, or the end of a former member's service if earlier. */
  anchorDate: CalendarDate;
  /** The page must start on this date or earlier. */
  requiredDate: CalendarDate;
  isMonthAligned: boolean;
}

export function getPageRange({ member, month }: ActivityPageRequest): PageRange {
  const today = getToday();
  const endDate = month ? getEarlierDate(getMonthEnd(month), today) : today;
  const anchorDate = getEarlierDate(member.latestService?.endDate ?? endDate, endDate);
  const requiredDate = month ? getMonthStart(getMonth(anchorDate)) : anchorDate;
  return { endDate, anchorDate, requiredDate, isMonthAligned: month !== null };
}

/**
 * Builds the page of those `items` whose day, or month, is complete. `items` are newest first, and
 * a null `completeFrom` means that the source holds nothing older.
 */
export function createPage(
  range: PageRange,
  items: ActivityItem[],
  completeFrom: CalendarDate | null,
): ActivityPage {
  const startDate =
    completeFrom && range.isMonthAligned ? roundUpToMonthStart(completeFrom) : completeFrom;
  const itemsInRange = items.filter(
    ({ date }) => date <= range.endDate && (startDate === null || date >= startDate),
  );
  return {
    items: removeDuplicates(itemsInRange, (item) => item.id),
    startDate,
    endDate: range.endDate,
  };
}

function roundUpToMonthStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(getMonthEnd(getMonth(addCalendarDays(date, -1))), 1);
}
