import { removeDuplicates } from '@/api/collections';
import {
  addCalendarDays,
  BEFORE_ALL_DATES,
  type CalendarDate,
  compareNewestFirst,
} from '@/model/dates/calendarDate';
import { includesDate } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import type { FeedResult } from '@/queries/feed/selectFeed';
import { useFeed, useFeedRequests } from '@/queries/feed/useFeed';
import type { SearchedType, SearchSection } from '@/recordSearch/searchSection';
import { useIsOnline } from '@/services/useIsOnline';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { useSavedMatches } from './useSavedMatches';

export interface SectionOptions {
  searchText: string;
  /** Older matches are requested until there are this many. Zero makes no request. */
  targetCount: number;
}

/**
 * Searches one source, newest first. Where the source cannot be reached, the same rule is applied
 * to the saved items of the dates that it has not answered for.
 */
export function useSearchSection(
  member: Member,
  type: SearchedType,
  { searchText, targetCount }: SectionOptions,
): SearchSection {
  const today = useToday();
  const { cutoffDate } = useAccess();
  const isOnline = useIsOnline();
  const types = [type];
  const range = { startDate: BEFORE_ALL_DATES, endDate: today };
  const feed = useFeed(member, { types, range, searchText, fetchPolicy: 'none' });
  const { startDate, isLoading } = planSearch(feed, cutoffDate, targetCount);
  useFeedRequests(member, {
    types,
    searchText,
    range: { startDate, endDate: today },
    fetchPolicy: targetCount > 0 ? 'stalePages' : 'none',
  });

  const [source] = feed.sources;
  const failureStatus = isOnline ? 'failed' : 'offline';
  const hasFailed = source?.status === failureStatus || (isLoading && !isOnline);
  const saved = useSavedMatches(member, type, hasFailed ? searchText : null);
  const savedItems = saved.items.filter(({ date }) =>
    feed.gaps.some((gap) => includesDate(gap, date)),
  );
  const items = removeDuplicates([...feed.items, ...savedItems], ({ id }) => id).sort(
    compareNewestFirst,
  );
  const pendingStatus = isLoading ? 'loading' : 'ready';

  return {
    type,
    results: items.filter(({ date }) => date > cutoffDate).map((item) => ({ item })),
    status: hasFailed ? failureStatus : pendingStatus,
    error: source?.error ?? null,
    hasMore: feed.gaps.some(({ endDate }) => endDate > cutoffDate),
    hasLockedMatches: items.some(({ date }) => date <= cutoffDate),
    isSavedSearch: saved.fetchedAt !== null && (feed.fetchedAt === null || savedItems.length > 0),
    fetchedAt: feed.fetchedAt ?? saved.fetchedAt,
    retry: feed.retry,
  };
}

/** Returns the first date to keep loaded. Beyond `cutoffDate`, one match shows that older ones exist. */
function planSearch(
  { items, gaps: [gap] }: FeedResult,
  cutoffDate: CalendarDate,
  targetCount: number,
): { startDate: CalendarDate; isLoading: boolean } {
  if (!gap) return { startDate: BEFORE_ALL_DATES, isLoading: false };
  const searchedItems = items.filter(({ date }) => date > gap.endDate);
  const isLoading =
    searchedItems.length < targetCount && searchedItems.every(({ date }) => date > cutoffDate);
  return { startDate: isLoading ? gap.endDate : addCalendarDays(gap.endDate, 1), isLoading };
}
