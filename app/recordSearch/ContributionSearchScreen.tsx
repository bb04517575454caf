import { type ReactNode, useState } from 'react';

import { FeedFooter } from '@/components/feed/FeedFooter';
import { createFeedListProps } from '@/components/feed/feedListProps';
import { FullRecordLinks } from '@/components/feed/FullRecordLinks';
import { SavedSearchNote } from '@/components/feed/SavedSearchNote';
import { SearchResultCount } from '@/components/feed/SearchResultCount';
import { SourceFailures } from '@/components/feed/SourceStatus';
import { ListScreen } from '@/components/primitives/ListScreen';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SubmittedSearchField } from '@/components/primitives/SubmittedSearchField';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { ActivityType } from '@/model/activity/activity';
import type { RootStackParams } from '@/model/routes';
import { type FeedOptions, useActivityFeed } from '@/queries/feed/useActivityFeed';
import { useSavedMatches } from '@/queries/feed/useSavedMatches';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useAccess } from '@/store/useAccess';
import { SearchResultCard } from './SearchResultCard';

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
