import type { ActivityItem, ActivityPage } from '@/model/activity/activity';
import { BEFORE_ALL_DATES, type CalendarDate, getToday } from '@/model/dates/calendarDate';
import { type DateRange, includesDate } from '@/model/dates/dateRange';
import { getLastServiceDate } from '@/model/member/service';
import type { ActivityPageRequest } from './activityApi';
import { removeDuplicates } from './collections';

/** Returns the dates that the page must cover. It can start earlier. */
export function getPageRange({ member, type, range }: ActivityPageRequest): DateRange {
  // The one page of bills has no date filter, and a bill can be updated after its sponsor leaves.
  if (type === 'bill') return { startDate: BEFORE_ALL_DATES, endDate: getToday() };
  const endDate = getLastServiceDate(member, getToday());
  return range ?? { startDate: endDate, endDate };
}

/**
 * Builds the page of those `items` whose day is complete. `items` are newest first, and a null
 * `completeFrom` means that the source holds nothing older.
 */
export function createPage(
  { endDate }: DateRange,
  items: ActivityItem[],
  completeFrom: CalendarDate | null,
): ActivityPage {
  const range = { startDate: completeFrom ?? BEFORE_ALL_DATES, endDate };
  const itemsInRange = items.filter(({ date }) => includesDate(range, date));
  return {
    items: removeDuplicates(itemsInRange, (item) => item.id),
    startDate: completeFrom,
    endDate,
  };
}
