import { useQueries } from '@tanstack/react-query';

import type { ActivityPageRequest } from '@/api/parliamentApi';
import type { ActivityPage } from '@/model/activity/activity';
import type { CalendarDate, CalendarMonth } from '@/model/dates/calendarDate';
import type { ServicePeriod } from '@/model/member/member';
import { getLatestServiceDate } from '@/model/member/service';
import { type CachedQuery, createCachedQuery, readQueryData } from '@/queries/cache/cachedQuery';
import { useRuntime } from '@/services/runtime';
import { type PageChain, resolvePageChain } from './pageChain';

/** Which pages may be requested. Saved pages are read under every policy. */
export type FetchPolicy = 'none' | 'newestPage' | 'allPages';

interface PageChainOptions {
  request: Omit<ActivityPageRequest, 'month'>;
  cutoffDate: CalendarDate;
  fetchPolicy: FetchPolicy;
  /** When given, months outside these periods are skipped. */
  servicePeriods: ServicePeriod[] | undefined;
}

interface PageState {
  queryKey: string[];
  fetchedAt: number;
  /** The error of the last request, unless another is running. */
  error: Error | null;
}

/** Observes one query per page, from the newest page back to `cutoffDate`. */
export function usePageChain({
  request,
  cutoffDate,
  fetchPolicy,
  servicePeriods,
}: PageChainOptions): { chain: PageChain; pageStates: PageState[] } {
  // Each page names the next, so the render reads the query cache, which the compiler cannot track.
  'use no memo';
  const { cache, queryClient, resources } = useRuntime();
  const createPageQuery = (month: CalendarMonth | null): CachedQuery<ActivityPage> =>
    createCachedQuery(cache, resources.activityPage({ ...request, month }));

  const { chain, months } = resolvePageChain({
    getPage: (month) => readQueryData(queryClient, createPageQuery(month)),
    getLatestActiveDate: (date) =>
      servicePeriods ? getLatestServiceDate(servicePeriods, date) : date,
    cutoffDate,
  });
  const queries = months.map((month) => ({
    ...createPageQuery(month),
    enabled: month === null ? fetchPolicy !== 'none' : fetchPolicy === 'allPages',
  }));

  // `combine` keeps the identity of an unchanged result.
  return useQueries({
    queries,
    combine: (results) => ({
      chain,
      pageStates: results.map(({ dataUpdatedAt, error, isFetching }, index) => ({
        queryKey: queries[index]?.queryKey ?? [],
        fetchedAt: dataUpdatedAt,
        error: isFetching ? null : error,
      })),
    }),
  });
}
