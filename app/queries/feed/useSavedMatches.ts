import type { ActivityItem } from '@/model/activity/activity';
import { getOldestFetchTime, mergeSources } from '@/model/activity/feed';
import { matchesSearch } from '@/model/activity/itemSearch';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { readResource } from '@/queries/resource';
import { defineQuestionDetail } from '@/queries/useQuestionDetail';
import { useIsOnline } from '@/services/useIsOnline';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import type { FeedOptions } from './useActivityFeed';
import { useActivitySources } from './useActivitySources';

export interface SavedMatches {
  items: ActivityItem[];
  fetchedAt: number | null;
}

/** Searches the saved items while offline. Returns null when online or without `searchText`. */
export function useSavedMatches({ member, types, searchText }: FeedOptions): SavedMatches | null {
  const runtime = useQueryRuntime();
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
      item.type === 'question' ? readResource(runtime, defineQuestionDetail(item)) : undefined;
    return matchesSearch(item, searchText, detail);
  });
  return { items, fetchedAt: getOldestFetchTime(sources) };
}
