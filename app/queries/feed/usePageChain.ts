import { useQueries } from '@tanstack/react-query';

import type { ActivityPageRequest } from '@/api/activityApi';
import type { ActivityPage } from '@/model/activity/activity';
import type { CalendarDate, CalendarMonth } from '@/model/dates/calendarDate';
import type { ServicePeriod } from '@/model/member/member';
import { getLatestServiceDate } from '@/model/member/service';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { createResourceQuery, type ResourceQuery } from '@/queries/resource';
import { defineActivityPage } from './activityPage';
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
  const runtime = useQueryRuntime();
  const createPageQuery = (month: CalendarMonth | null): ResourceQuery<ActivityPage> =>
    createResourceQuery(runtime, defineActivityPage({ ...request, month }));

  const { chain, months } = resolvePageChain({
    getPage: (month) =>
      runtime.queryClient
        .getQueryCache()
        .build(
          runtime.queryClient,
          runtime.queryClient.defaultQueryOptions<ActivityPage>(createPageQuery(month)),
        ).state.data,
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
