import type { ActivityItem } from '@/model/activity/activity';
import type { QuestionDetail } from '@/model/activity/question';
import type { LoadStatus } from '@/queries/useResource';

export const SEARCHED_TYPES = ['vote', 'speech', 'question'] as const;

export type SearchedType = (typeof SEARCHED_TYPES)[number];

/** Searching these needs an entitlement. */
export const LOCKED_TYPES: SearchedType[] = ['speech', 'question'];

export type SearchFilter = SearchedType | 'all';

export interface SearchResult {
  item: ActivityItem;
  /** The full text of a question whose excerpts do not hold the match. */
  detail?: QuestionDetail;
}

/** What one search found in one source. */
export interface SearchSection {
  type: SearchedType;
  /** The matches that the user may see, newest first. */
  results: SearchResult[];
  status: LoadStatus;
  error: Error | null;
  /** Whether something that the user may see is still to be searched. */
  hasMore: boolean;
  /** Whether a match is older than the user's access. */
  hasLockedMatches: boolean;
  /** Whether saved items were searched in place of the source. */
  isSavedSearch: boolean;
  /** When the oldest of the searched data was fetched. Null when there was none. */
  fetchedAt: number | null;
  retry: () => void;
}

/** Whether the whole source was searched, in every year, and holds no match. */
export function isUnmatched(section: SearchSection): boolean {
  const { status, results, hasMore, hasLockedMatches } = section;
  return status === 'ready' && results.length === 0 && !hasMore && !hasLockedMatches;
}
