import { createCachedQuery, readQueryData } from '../../cache/cachedQuery';
import { useAccess } from '../../hooks/useAccess';
import { useActivitySources } from '../../hooks/useActivitySources';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import type { ActivityItem } from '../../model/activity';
import { getOldestFetchTime, mergeSources } from '../../model/feed';
import { matchesSearch } from '../../model/itemSearch';
import { useRuntime } from '../../services/runtime';
import type { FeedOptions } from './useActivityFeed';

export interface SavedMatches {
  items: ActivityItem[];
  fetchedAt: number | null;
}

/** Searches the saved items while offline. Returns null when online or without `searchText`. */
export function useSavedMatches({ member, types, searchText }: FeedOptions): SavedMatches | null {
  const { cache, queryClient, resources } = useRuntime();
  const { cutoffDate } = useAccess();
  const today = useToday();
  const isActive = !useIsOnline() && searchText !== undefined;
  const sources = useActivitySources(member, () => ({
    cutoffDate: isActive ? cutoffDate : today,
    fetchPolicy: 'none',
  })).filter(({ type }) => types.includes(type));
  if (!isActive) return null;

  const items = mergeSources(sources, cutoffDate).filter((item) => {
    const detail =
      item.type === 'question'
        ? readQueryData(queryClient, createCachedQuery(cache, resources.questionDetail(item)))
        : undefined;
    return matchesSearch(item, searchText, detail);
  });
  return { items, fetchedAt: getOldestFetchTime(sources) };
}
