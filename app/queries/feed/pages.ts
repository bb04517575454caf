import { sortDescending } from '@/api/collections';
import type { ActivityItem } from '@/model/activity/activity';
import { type DateRange, hasOverlap, includesDate, subtractRanges } from '@/model/dates/dateRange';
import { isFutureTime } from '@/model/dates/timestamp';
import { ACTIVITY_TTL_HOURS, HOUR_MS, isActivityStale } from '@/queries/lifetimes';
import type { SavedPage } from './feedState';

/** Adds `page`, which replaces whatever `pages` held for its dates. */
export function insertPage(pages: SavedPage[], page: SavedPage): SavedPage[] {
  const remainders = pages.flatMap((saved) =>
    hasOverlap(saved, page)
      ? subtractRanges(saved, [page]).map((range) => clipPage(saved, range))
      : [saved],
  );
  return sortDescending([page, ...remainders], ({ endDate }) => [endDate]);
}

export function isPageStale(page: SavedPage, now: number): boolean {
  return page.isInvalidated === true || isActivityStale(page.fetchedAt, now);
}

/**
 * A page saved while the clock was ahead claims dates that had not happened. All that is known is
 * that it was fetched on the day of its newest item or later, so it is cut to that day and stale.
 */
export function correctFuturePages(pages: SavedPage[], now: number): SavedPage[] {
  if (!pages.some(({ fetchedAt }) => isFutureTime(fetchedAt, now))) return pages;
  return pages.flatMap((page) => {
    if (!isFutureTime(page.fetchedAt, now)) return [page];
    const endDate = page.items[0]?.date;
    if (!endDate) return [];
    const fetchedAt = Math.min(Date.parse(endDate), now - ACTIVITY_TTL_HOURS * HOUR_MS);
    return [{ ...page, endDate, fetchedAt }];
  });
}

/** Replaces the copy of `item` in any page that was fetched before `fetchedAt`. */
export function replaceItem(
  pages: SavedPage[],
  item: ActivityItem,
  fetchedAt: number,
): SavedPage[] {
  return pages.map((page) =>
    page.fetchedAt <= fetchedAt && includesDate(page, item.date)
      ? { ...page, items: page.items.map((saved) => (saved.id === item.id ? item : saved)) }
      : page,
  );
}

function clipPage(page: SavedPage, range: DateRange): SavedPage {
  return { ...page, ...range, items: page.items.filter(({ date }) => includesDate(range, date)) };
}

/** Returns the items of `pages` within `range`, newest first. */
export function getItemsInRange(pages: SavedPage[], range: DateRange): ActivityItem[] {
  return pages
    .filter((page) => hasOverlap(page, range))
    .flatMap(({ items }) => items.filter(({ date }) => includesDate(range, date)));
}
