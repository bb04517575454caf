import type { ActivityItem } from '@/model/activity/activity';
import { createSearchPatterns, matchesSearch } from '@/model/activity/itemSearch';
import { BEFORE_ALL_DATES } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { useFeed } from '@/queries/feed/useFeed';
import { useSavedDetailReader } from '@/queries/search/useQuestionDetails';
import type { SearchedType } from '@/recordSearch/searchSection';
import { useToday } from '@/services/useToday';

interface SavedMatches {
  items: ActivityItem[];
  /** When the newest saved page was fetched. Null when nothing was searched. */
  fetchedAt: number | null;
}

const NO_MATCHES: SavedMatches = { items: [], fetchedAt: null };

/** Searches the member's saved items of `type`, without a request. A null `searchText` searches nothing. */
export function useSavedMatches(
  member: Member,
  type: SearchedType,
  searchText: string | null,
): SavedMatches {
  const readSavedDetail = useSavedDetailReader();
  const { items, sources } = useFeed(member, {
    types: [type],
    range: { startDate: BEFORE_ALL_DATES, endDate: useToday() },
    fetchPolicy: 'none',
  });
  if (searchText === null) return NO_MATCHES;

  const patterns = createSearchPatterns(searchText, type);
  return {
    items: items.filter((item) =>
      matchesSearch(item, patterns, item.type === 'question' ? readSavedDetail(item) : undefined),
    ),
    fetchedAt: sources[0]?.checkedAt ?? null,
  };
}
