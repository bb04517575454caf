import { FREE_WINDOW_DAYS } from '@/model/access';
import {
  type CalendarDate,
  type CalendarMonth,
  getEarlierDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
} from '@/model/dates/calendarDate';
import { type DateRange, getLastDays, includesDate } from '@/model/dates/dateRange';
import type { AdjacentDates, FeedGap, FeedResult } from './selectFeed';

/** A list starts with the free window, or with the month that the user went to. */
export function getInitialRange(month: CalendarMonth | null, today: CalendarDate): DateRange {
  if (!month) return getLastDays(FREE_WINDOW_DAYS, today);
  return { startDate: getMonthStart(month), endDate: getEarlierDate(getMonthEnd(month), today) };
}

/** Returns the start of the next older month that can have rows, or null when the list cannot grow now. */
export function getOlderStartDate(feed: FeedResult, range: DateRange): CalendarDate | null {
  const date = listNextDates(feed.older, feed.gaps, range.startDate).at(-1);
  return date ? getMonthStart(getMonth(date)) : null;
}

/** As `getOlderStartDate`, for the end of the next newer month. */
export function getNewerEndDate(feed: FeedResult, range: DateRange): CalendarDate | null {
  const [date] = listNextDates(feed.newer, feed.gaps, range.endDate);
  return date ? getMonthEnd(getMonth(date)) : null;
}

/** A list waits for a gap that is loading at its edge, and passes a failed one only to reach saved rows. */
function listNextDates(
  { itemDate, gapDate }: AdjacentDates,
  gaps: FeedGap[],
  edgeDate: CalendarDate,
): CalendarDate[] {
  const edgeGaps = gaps.filter((gap) => includesDate(gap, edgeDate));
  if (edgeGaps.some(({ status }) => status === 'loading')) return [];
  const dates = edgeGaps.length > 0 ? [itemDate] : [itemDate, gapDate];
  return dates.filter((date) => date !== null).sort();
}
