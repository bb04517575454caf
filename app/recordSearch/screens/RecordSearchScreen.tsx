import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChipBar } from '@/components/primitives/ChipGroup';
import { Stack } from '@/components/primitives/Stack';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { SearchField } from '@/recordSearch/components/SearchField';
import { SearchPrompt } from '@/recordSearch/components/SearchPrompt';
import { SearchResults } from '@/recordSearch/components/SearchResults';
import { SEARCHED_TYPES, type SearchFilter } from '@/recordSearch/searchSection';
import type { ScreenProps } from '@/services/useAppNavigation';
import { SPACING } from '@/theme/metrics';
import { useContentInsets } from '@/theme/useContentInsets';

const FILTER_OPTIONS: { value: SearchFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...SEARCHED_TYPES.map((type) => ({ value: type, label: TYPE_LABELS[type].plural })),
];

export function RecordSearchScreen({ route }: ScreenProps<'RecordSearch'>): ReactNode {
  const { member } = route.params;
  const { paddingHorizontal } = useContentInsets();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [filter, setFilter] = useState<SearchFilter>('all');

  return (
    <>
      <Stack gap="sm" style={[styles.controls, { paddingHorizontal }]}>
        <SearchField onSearch={setSearchText} />
        <ChipBar options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />
      </Stack>
      {searchText === null ? (
        <SearchPrompt member={member} filter={filter} />
      ) : (
        <SearchResults
          key={searchText}
          member={member}
          searchText={searchText}
          filter={filter}
          onFilterChange={setFilter}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingVertical: SPACING.xs } });
