import { type ReactNode, useState } from 'react';

import { RecessNote } from '@/activity/components/RecessNote';
import { useRecentActivity } from '@/activity/hooks/useRecentActivity';
import { ActivityCard } from '@/components/feed/ActivityCard';
import { FeedFooter } from '@/components/feed/FeedFooter';
import { createFeedListProps } from '@/components/feed/feedListProps';
import { SavedSearchNote } from '@/components/feed/SavedSearchNote';
import { SearchResultCount } from '@/components/feed/SearchResultCount';
import { SourceFailures, SourceProgress } from '@/components/feed/SourceStatus';
import { ChipBar } from '@/components/primitives/ChipGroup';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { SubmittedSearchField } from '@/components/primitives/SubmittedSearchField';
import { ProfileList } from '@/components/profile/ProfileList';
import { useProfile } from '@/components/profile/useProfile';
import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { getOldestFetchTime } from '@/model/activity/feed';
import { isNewSinceVisit } from '@/model/activity/visit';
import { type FeedOptions, useActivityFeed } from '@/queries/feed/useActivityFeed';
import { useSavedMatches } from '@/queries/feed/useSavedMatches';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';

type Filter = ActivityType | 'all';

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...ACTIVITY_TYPES.map((type) => ({ value: type, label: TYPE_LABELS[type].plural })),
];

export function ActivityScreen(): ReactNode {
  const { member, hasFirstActivity } = useProfile();
  const [filter, setFilter] = useState<Filter>('all');
  const [searchText, setSearchText] = useState<string>();
  const { previousVisit, refreshActivity } = useRecentActivity(member, hasFirstActivity);
  const getNonVotingNote = useNonVotingNotes(member);

  const options: FeedOptions = {
    member,
    types: filter === 'all' ? [...ACTIVITY_TYPES] : [filter],
    searchText,
    canFetchOlderPages: hasFirstActivity,
  };
  const feed = useActivityFeed(options);
  const savedMatches = useSavedMatches(options);

  function selectFilter(nextFilter: Filter): void {
    if (nextFilter !== filter) setSearchText(undefined);
    setFilter(nextFilter);
  }

  function renderProgress(): ReactNode {
    if (savedMatches) return <SavedSearchNote matchCount={savedMatches.items.length} />;
    return searchText ? (
      <SearchResultCount feed={feed} />
    ) : (
      <SourceProgress sources={feed.sources} />
    );
  }

  return (
    <ProfileList
      {...createFeedListProps(savedMatches ?? feed, (item) => (
        <ActivityCard
          item={item}
          member={member}
          isNew={isNewSinceVisit(item, previousVisit)}
          nonVotingNote={getNonVotingNote(item)}
        />
      ))}
      fetchedAt={savedMatches?.fetchedAt ?? getOldestFetchTime(feed.sources)}
      onRefresh={
        searchText
          ? () => Promise.all(feed.sources.map((source) => source.refresh()))
          : refreshActivity
      }
      onEndReached={feed.loadOlderItems}
      header={
        <>
          <Stack gap="sm">
            <ChipBar options={FILTER_OPTIONS} selectedValue={filter} onSelect={selectFilter} />
            {filter === 'vote' && (
              <SubmittedSearchField
                label="Find a vote by its title"
                placeholder="Find a vote by its title"
                onSearch={(text) => setSearchText(text ?? undefined)}
              />
            )}
            {renderProgress()}
            {filter === 'question' && (
              <Note text="These are written questions. Questions asked aloud are under Speeches." />
            )}
            {member.status === 'current' && <RecessNote isFetchEnabled={hasFirstActivity} />}
          </Stack>
          <SourceFailures sources={feed.sources} page="newest" />
        </>
      }
      footer={!savedMatches && <FeedFooter feed={feed} member={member} searchText={searchText} />}
    />
  );
}
