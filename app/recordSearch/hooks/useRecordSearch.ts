import { useState } from 'react';

import { getEarliestTime } from '@/model/dates/timestamp';
import type { Member } from '@/model/member/member';
import { type BillSuggestions, useBillSuggestions } from '@/queries/search/useBillSuggestions';
import type { ResourceState } from '@/queries/useResource';
import { PREVIEW_ROW_COUNT } from '@/recordSearch/searchRows';
import {
  isUnmatched,
  LOCKED_TYPES,
  type SearchedType,
  type SearchFilter,
  type SearchSection,
} from '@/recordSearch/searchSection';
import { useAccess } from '@/store/useAccess';
import { useQuestionSection } from './useQuestionSection';
import { useSearchSection } from './useSearchSection';

const PAGE_ROW_COUNT = 10;

export interface RecordSearch {
  /** The sections that `filter` selects and the user's access allows. */
  sections: SearchSection[];
  /** Null unless the votes are shown and no title matches. */
  suggestionState: ResourceState<BillSuggestions> | null;
  /** When the oldest of the searched data was fetched. Null when there was none. */
  fetchedAt: number | null;
  /** Repeats every request that failed. */
  retry: () => void;
  /** Extends the list of the one type that `filter` selects. */
  loadMore: () => void;
}

export function useRecordSearch(
  member: Member,
  searchText: string,
  filter: SearchFilter,
): RecordSearch {
  const { isUnlocked } = useAccess();
  const [targetCounts, setTargetCounts] = useState<Partial<Record<SearchedType, number>>>({});

  function getTargetCount(type: SearchedType): number {
    if (!isUnlocked && LOCKED_TYPES.includes(type)) return 0;
    if (filter === 'all') return PREVIEW_ROW_COUNT;
    return filter === type ? (targetCounts[type] ?? PAGE_ROW_COUNT) : 0;
  }

  const votes = useSearchSection(member, 'vote', {
    searchText,
    targetCount: getTargetCount('vote'),
  });
  const speeches = useSearchSection(member, 'speech', {
    searchText,
    targetCount: getTargetCount('speech'),
  });
  const questions = useQuestionSection(member, {
    searchText,
    targetCount: getTargetCount('question'),
  });
  const sections = [votes, speeches, questions].filter(({ type }) => getTargetCount(type) > 0);

  const needsSuggestions = sections.includes(votes) && isUnmatched(votes);
  const suggestionState = useBillSuggestions(member, searchText, {
    isFetchEnabled: needsSuggestions,
  });

  function loadMore(): void {
    const section = sections.find(({ type }) => type === filter);
    if (section?.status !== 'ready' || !section.hasMore) return;
    const { type, results } = section;
    const targetCount = Math.max(getTargetCount(type), results.length) + PAGE_ROW_COUNT;
    setTargetCounts({ ...targetCounts, [type]: targetCount });
  }

  function retry(): void {
    for (const section of sections) section.retry();
    if (needsSuggestions && suggestionState.error) void suggestionState.refetch();
  }

  return {
    sections,
    suggestionState: needsSuggestions ? suggestionState : null,
    fetchedAt: getEarliestTime(sections.map(({ fetchedAt }) => fetchedAt)),
    retry,
    loadMore,
  };
}
