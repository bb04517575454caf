import { useMemo, useState } from 'react';

import type { InterestCategory } from '@/model/member/interest';
import { ALL_CATEGORIES, createCategoryOptions } from './categoryOptions';
import { countMatches, filterInterests, indexInterests } from './interestFilter';
import { createInterestRows, type ExpandedById, type InterestRow } from './interestRows';

interface InterestFilter {
  searchText: string;
  setSearchText: (text: string) => void;
  categoryOptions: { value: string; label: string }[];
  selectedCategory: string;
  selectCategory: (category: string) => void;
  /** The matches in the selected category. */
  matchCount: number;
  /** The matches in every category. */
  totalMatchCount: number;
  rows: InterestRow[];
  setIsExpanded: (id: string, isExpanded: boolean) => void;
}

/** The rows of the register that the search text, the chips and the expanded entries select. */
export function useInterestFilter(categories: InterestCategory[] | undefined): InterestFilter {
  const [searchText, setSearchText] = useState('');
  const [categoryName, selectCategory] = useState(ALL_CATEGORIES);
  const [expandedById, setExpandedById] = useState<ExpandedById>({});

  // Indexing reads every field of the register, and must not run on a keystroke.
  const index = useMemo(() => indexInterests(categories ?? []), [categories]);
  const filteredCategories = filterInterests(index, searchText);
  // A refresh can remove the selected category.
  const category = filteredCategories.find(({ name }) => name === categoryName);
  const visibleCategories = category ? [category] : filteredCategories;

  return {
    searchText,
    setSearchText,
    categoryOptions: createCategoryOptions(filteredCategories),
    selectedCategory: category?.name ?? ALL_CATEGORIES,
    selectCategory,
    matchCount: countMatches(visibleCategories),
    totalMatchCount: countMatches(filteredCategories),
    rows: createInterestRows(visibleCategories, expandedById),
    setIsExpanded: (id, isExpanded) =>
      setExpandedById((previous) => ({ ...previous, [id]: isExpanded })),
  };
}
