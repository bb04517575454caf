import { createSearchPatterns, matchesSearch } from '@/model/activity/itemSearch';
import type { Member } from '@/model/member/member';
import { useQuestionDetails } from '@/queries/search/useQuestionDetails';
import type { LoadStatus } from '@/queries/useResource';
import type { SearchResult, SearchSection } from '@/recordSearch/searchSection';
import { useIsOnline } from '@/services/useIsOnline';
import { type SectionOptions, useSearchSection } from './useSearchSection';

/**
 * The source's list cuts long texts, so a question whose excerpts lack the phrase is a result only
 * once its full text is seen to hold it. Full texts are requested for the first `targetCount` rows.
 */
export function useQuestionSection(member: Member, options: SectionOptions): SearchSection {
  const isOnline = useIsOnline();
  const section = useSearchSection(member, 'question', options);
  const patterns = createSearchPatterns(options.searchText, 'question');
  const candidates = section.results.flatMap(({ item }) =>
    item.type === 'question' ? [item] : [],
  );
  const uncheckedItems = candidates.filter((item) => !matchesSearch(item, patterns));
  const detailStates = useQuestionDetails(
    uncheckedItems.filter((item) => candidates.indexOf(item) < options.targetCount),
  );
  const failedStates = detailStates.filter(({ detail, error }) => !detail && error);

  const results: SearchResult[] = [];
  for (const item of candidates) {
    const uncheckedIndex = uncheckedItems.indexOf(item);
    const state = detailStates[uncheckedIndex];
    // Stopping at the first pending row keeps later rows from moving when it arrives.
    if (uncheckedIndex !== -1 && !state?.detail && !state?.error) break;
    if (uncheckedIndex === -1 || matchesSearch(item, patterns, state?.detail)) {
      results.push({ item, detail: state?.detail });
    }
  }

  function getStatus(): LoadStatus {
    if (section.status !== 'ready') return section.status;
    if (detailStates.some(({ detail, error }) => !detail && !error)) return 'loading';
    if (failedStates.length === 0) return 'ready';
    return isOnline ? 'failed' : 'offline';
  }

  return {
    ...section,
    results,
    status: getStatus(),
    error: section.error ?? failedStates[0]?.error ?? null,
    hasMore:
      section.hasMore || detailStates.filter(({ detail }) => detail).length < uncheckedItems.length,
    retry: () => {
      section.retry();
      for (const { refetch } of failedStates) void refetch();
    },
  };
}
