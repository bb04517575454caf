import { type ReactNode, useState } from 'react';

import { ListScreen } from '../../components/ListScreen';
import { MessageCard } from '../../components/MessageCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SubmittedSearchField } from '../../components/SubmittedSearchField';
import { UnlockBanner } from '../../components/UnlockBanner';
import { useAccess } from '../../hooks/useAccess';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import type { ActivityType } from '../../model/activity';
import type { RootStackParams } from '../../model/routes';
import { FeedFooter } from '../components/FeedFooter';
import { createFeedListProps } from '../components/feedListProps';
import { FullRecordLinks } from '../components/FullRecordLinks';
import { SavedSearchNote } from '../components/SavedSearchNote';
import { SearchResultCard } from '../components/SearchResultCard';
import { SearchResultCount } from '../components/SearchResultCount';
import { SourceFailures } from '../components/SourceStatus';
import { type FeedOptions, useActivityFeed } from '../hooks/useActivityFeed';
import { useSavedMatches } from '../hooks/useSavedMatches';

const SEARCHED_TYPES: ActivityType[] = ['speech', 'question'];

function ContributionSearch({
  member,
  searchText: initialText,
}: RootStackParams['ContributionSearch']): ReactNode {
  const [searchText, setSearchText] = useState(initialText);
  const options: FeedOptions = {
    member,
    types: searchText ? SEARCHED_TYPES : [],
    searchText,
    canFetchOlderPages: true,
  };
  const feed = useActivityFeed(options);
  const savedMatches = useSavedMatches(options);
  const isSearchingOnline = searchText !== undefined && !savedMatches;

  return (
    <ListScreen
      {...createFeedListProps(
        savedMatches ?? feed,
        (item) =>
          (item.type === 'speech' || item.type === 'question') && (
            <SearchResultCard item={item} member={member} searchText={searchText ?? ''} />
          ),
      )}
      onEndReached={feed.loadOlderItems}
      header={
        <>
          <OfflineBanner fetchedAt={savedMatches?.fetchedAt ?? null} />
          <SubmittedSearchField
            label="Search speeches and answers"
            placeholder="For example, social care"
            initialText={initialText}
            autoFocus={initialText === undefined}
            onSearch={(text) => setSearchText(text ?? undefined)}
          />
          {savedMatches && <SavedSearchNote matchCount={savedMatches.items.length} />}
          {isSearchingOnline && <SearchResultCount feed={feed} />}
          <SourceFailures sources={feed.sources} page="newest" />
          {searchText === undefined && (
            <MessageCard
              icon="search-outline"
              title={`Search ${member.displayName}’s speeches and written answers`}
              detail="Speeches match when they hold all of your words. Written questions and their answers match the exact phrase."
            />
          )}
        </>
      }
      footer={
        isSearchingOnline && <FeedFooter feed={feed} member={member} searchText={searchText} />
      }
    />
  );
}

export function ContributionSearchScreen({ route }: ScreenProps<'ContributionSearch'>): ReactNode {
  const { member } = route.params;
  const { isUnlocked } = useAccess();
  if (isUnlocked) return <ContributionSearch {...route.params} />;
  return (
    <ScrollScreen>
      <MessageCard
        icon="lock-closed-outline"
        title="Search is part of the complete record."
        detail={`Find any word in ${member.displayName}’s speeches and in ministers’ written answers to them.`}
      />
      <UnlockBanner title="Search here" />
      <FullRecordLinks memberId={member.id} types={SEARCHED_TYPES} />
    </ScrollScreen>
  );
}
