import { useState } from 'react';

import type { ActivityType } from '@/model/activity/activity';
import type { SourceData } from '@/model/activity/feed';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { getKnownPeriods, removeDivisionsOutsideService } from '@/model/member/service';
import { useQueryRuntime } from '@/queries/queryRuntime';
import type { ResourceState } from '@/queries/useResource';
import { useServicePeriods } from '@/queries/useServicePeriods';
import { useIsOnline } from '@/services/useIsOnline';
import { getLoadStatus } from './activityPage';
import { joinPages, type PageChain, reachesCutoff } from './pageChain';
import { type FetchPolicy, usePageChain } from './usePageChain';

export interface SourceOptions {
  /** The source loads every date after this. */
  cutoffDate: CalendarDate;
  fetchPolicy: FetchPolicy;
}

export interface ActivitySource extends SourceData {
  /** `ready` means that the source has reached its `cutoffDate`. */
  status: ResourceState<unknown>['status'];
  failure: { error: Error; page: 'newest' | 'older' } | null;
  /** Requests the failed pages again. */
  retry: () => void;
  /** Requests every loaded page again. */
  refresh: () => Promise<unknown>;
}

/**
 * A refreshed newest page can start later than the one it replaces. The previous chain stays on
 * screen until the pages between them have loaded, so that no row is retracted.
 */
function useCompleteChain(chain: PageChain, cutoffDate: CalendarDate, chainId: string): PageChain {
  const [previous, setPrevious] = useState({ chain, chainId });
  const isCatchingUp =
    previous.chainId === chainId &&
    chain.pages.length > 0 &&
    previous.chain.pages.length > 0 &&
    !reachesCutoff(chain, cutoffDate) &&
    !reachesCutoff(chain, previous.chain.nextDate ?? cutoffDate);
  if (isCatchingUp) return previous.chain;
  if (previous.chain !== chain) setPrevious({ chain, chainId });
  return chain;
}

function useActivitySource(
  member: Member,
  type: ActivityType,
  { cutoffDate, fetchPolicy }: SourceOptions,
  searchText: string | undefined,
): ActivitySource {
  const { queryClient } = useQueryRuntime();
  const isOnline = useIsOnline();

  // The list of divisions knows nothing of the member, so older votes wait for their service history.
  const isVote = type === 'vote';
  const history = useServicePeriods(member.id, {
    isFetchEnabled: isVote && fetchPolicy === 'allPages',
  });
  const periods = getKnownPeriods(member, history.data);
  const needsHistory = isVote && !history.data;

  const { chain: currentChain, pageStates } = usePageChain({
    request: { member, type, searchText },
    cutoffDate,
    fetchPolicy: needsHistory && fetchPolicy === 'allPages' ? 'newestPage' : fetchPolicy,
    servicePeriods: isVote && history.data ? periods : undefined,
  });
  const chainId = `${member.id}/${searchText ?? ''}`;
  const { pages, nextDate } = useCompleteChain(currentChain, cutoffDate, chainId);

  const hasData = reachesCutoff(currentChain, cutoffDate);
  const isBlockedByHistory = needsHistory && pageStates.length > 1 && history.status === 'failed';
  const failedPages = pageStates.filter(({ error }) => error !== null);
  const error = failedPages[0]?.error ?? (isBlockedByHistory ? history.error : null);
  const status = getLoadStatus({ hasData, isOnline, hasFailed: error !== null });

  const refetchPages = (states: typeof pageStates): Promise<unknown> =>
    Promise.all([
      ...states.map(({ queryKey }) => queryClient.refetchQueries({ queryKey, exact: true })),
      isBlockedByHistory && history.refetch(),
    ]);

  const [newestPage] = pages;
  const [newestState] = pageStates;
  return {
    type,
    items: removeDivisionsOutsideService(joinPages(pages), member, periods),
    coverage:
      newestPage && newestState
        ? { nextDate, endDate: newestPage.endDate, fetchedAt: newestState.fetchedAt }
        : null,
    status,
    failure:
      status === 'failed' && error
        ? { error, page: newestState?.error ? 'newest' : 'older' }
        : null,
    retry: () => void refetchPages(failedPages),
    refresh: () => refetchPages(pageStates),
  };
}

/** Loads the four sources independently of each other. */
export function useActivitySources(
  member: Member,
  getOptions: (type: ActivityType) => SourceOptions,
  searchText?: string,
): ActivitySource[] {
  return [
    useActivitySource(member, 'vote', getOptions('vote'), searchText),
    useActivitySource(member, 'speech', getOptions('speech'), searchText),
    useActivitySource(member, 'question', getOptions('question'), searchText),
    useActivitySource(member, 'bill', getOptions('bill'), searchText),
  ];
}
