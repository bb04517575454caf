import type { ReactNode } from 'react';

import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Stack } from '@/components/primitives/Stack';
import { useVisibleRows } from '@/components/primitives/useVisibleRows';
import { OfflineCard } from '@/components/states/MessageCard';
import type { Member } from '@/model/member/member';
import { joinSentences } from '@/model/text/formatText';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { describeSection } from '@/recordSearch/describeSection';
import { useRecordSearch } from '@/recordSearch/hooks/useRecordSearch';
import { createSearchRows, type SearchRow } from '@/recordSearch/searchRows';
import type { SearchedType, SearchFilter, SearchSection } from '@/recordSearch/searchSection';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useAccess } from '@/store/useAccess';
import { layoutStyles } from '@/theme/layoutStyles';
import { BillSuggestionCard } from './BillSuggestionCard';
import { LockedSearch } from './LockedSearch';
import { SearchFooter } from './SearchFooter';
import { SearchResultCard } from './SearchResultCard';
import { SearchStatus } from './SearchStatus';
import { SectionFooter } from './SectionFooter';

const SECTION_TITLES: Record<SearchedType, string> = {
  vote: 'Votes',
  speech: 'In their own words',
  question: 'Written questions',
};

interface Props {
  member: Member;
  searchText: string;
  filter: SearchFilter;
  onFilterChange: (filter: SearchFilter) => void;
}

export function SearchResults({ member, searchText, filter, onFilterChange }: Props): ReactNode {
  const { isUnlocked } = useAccess();
  const getNonVotingNote = useNonVotingNotes(member);
  const search = useRecordSearch(member, searchText, filter);
  const { sections, suggestionState, fetchedAt, loadMore, retry } = search;
  const { isRowVisible, onViewableItemsChanged } = useVisibleRows();
  const { suggestions = [], isSample = false } = suggestionState?.data ?? {};
  const isPreview = filter === 'all';

  const getDescription = (section: SearchSection): string | null =>
    describeSection(section, { isUnlocked, suggestionCount: suggestions.length });
  const isSearching = [...sections, suggestionState].some((state) => state?.status === 'loading');
  useAnnouncement(isSearching ? null : joinSentences(sections.map(getDescription)));

  function renderRow(row: SearchRow, index: number): ReactNode {
    switch (row.kind) {
      case 'heading': {
        const description = getDescription(row.section);
        return (
          <Stack gap="sm" style={layoutStyles.listItem}>
            <SectionHeading title={SECTION_TITLES[row.section.type]} />
            {description && <Note text={description} />}
          </Stack>
        );
      }
      case 'suggestion':
        return (
          <BillSuggestionCard
            suggestion={row.suggestion}
            isSample={isSample}
            member={member}
            searchText={searchText}
          />
        );
      case 'result':
        return (
          <SearchResultCard
            result={row.result}
            member={member}
            searchText={searchText}
            nonVotingNote={getNonVotingNote(row.result.item)}
            isOnScreen={isRowVisible(index)}
          />
        );
      case 'footer':
        return (
          <SectionFooter
            section={row.section}
            suggestionStatus={row.section.type === 'vote' ? suggestionState?.status : undefined}
            isPreview={isPreview}
            onShowMore={isPreview ? () => onFilterChange(row.section.type) : loadMore}
          />
        );
    }
  }

  if (sections.length === 0) return <LockedSearch member={member} />;
  if (fetchedAt === null && sections.every(({ status }) => status === 'offline')) {
    return (
      <ScrollScreen>
        <OfflineCard title="Connect to the internet to search this record." onRetry={retry} />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      // Each filter starts at the top of its own list.
      key={filter}
      data={createSearchRows(sections, suggestions, isPreview)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.kind === 'result' ? row.result.item.type : row.kind)}
      renderItem={({ item: row, index }) => <>{renderRow(row, index)}</>}
      onEndReached={loadMore}
      onViewableItemsChanged={onViewableItemsChanged}
      header={<SearchStatus search={search} searchText={searchText} />}
      footer={<SearchFooter member={member} filter={filter} sections={sections} />}
    />
  );
}
