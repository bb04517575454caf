import { countMatches, type FilteredCategory } from './interestFilter';

export const ALL_CATEGORIES = 'all';

const SHORT_NAMES_BY_NUMBER: Record<string, string> = {
  1: 'Earnings',
  2: 'Donations',
  3: 'Gifts',
  4: 'Visits',
  5: 'Overseas gifts',
  6: 'Property',
  7: 'Shares',
  8: 'Miscellaneous',
  9: 'Family employed',
  10: 'Family lobbying',
};

/** A chip for each category, valued by its name, with the number of entries that it would show. */
export function createCategoryOptions(
  categories: FilteredCategory[],
): { value: string; label: string }[] {
  return [
    { value: ALL_CATEGORIES, label: `All ${countMatches(categories)}` },
    ...categories.map(({ number, name, matches }) => ({
      value: name,
      label: `${SHORT_NAMES_BY_NUMBER[number] ?? name} ${matches.length}`,
    })),
  ];
}
