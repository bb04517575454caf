import type { BillSuggestion } from '@/model/search/billSuggestions';
import type { SearchResult, SearchSection } from './searchSection';

/** The results of each source under "All". */
export const PREVIEW_ROW_COUNT = 3;

export type SearchRow =
  | { kind: 'heading' | 'footer'; key: string; section: SearchSection }
  | { kind: 'result'; key: string; result: SearchResult }
  | { kind: 'suggestion'; key: string; suggestion: BillSuggestion };

export function createSearchRows(
  sections: SearchSection[],
  suggestions: BillSuggestion[],
  isPreview: boolean,
): SearchRow[] {
  return sections.flatMap((section): SearchRow[] => [
    { kind: 'heading', key: `${section.type} heading`, section },
    ...(section.type === 'vote' ? suggestions : []).map((suggestion): SearchRow => ({
      kind: 'suggestion',
      key: `bill ${suggestion.billId}`,
      suggestion,
    })),
    ...section.results
      .slice(0, isPreview ? PREVIEW_ROW_COUNT : undefined)
      .map((result): SearchRow => ({ kind: 'result', key: result.item.id, result })),
    { kind: 'footer', key: `${section.type} footer`, section },
  ]);
}
