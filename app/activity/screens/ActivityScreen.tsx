import { type ReactNode, useState } from 'react';

import { ChipBar } from '../../components/ChipGroup';
import { Note } from '../../components/Note';
import { ProfileList } from '../../components/ProfileList';
import { Stack } from '../../components/Stack';
import { SubmittedSearchField } from '../../components/SubmittedSearchField';
import { useProfile } from '../../hooks/useProfile';
import { ACTIVITY_TYPES, type ActivityType } from '../../model/activity';
import { TYPE_LABELS } from '../../model/activityLabels';
import { getOldestFetchTime } from '../../model/feed';
import { isNewSinceVisit } from '../../model/visit';
import { ActivityCard } from '../components/ActivityCard';
import { FeedFooter } from '../components/FeedFooter';
import { createFeedListProps } from '../components/feedListProps';
import { QuietPeriodNote } from '../components/QuietPeriodNote';
import { SavedSearchNote } from '../components/SavedSearchNote';
import { SearchResultCount } from '../components/SearchResultCount';
import { SourceFailures, SourceProgress } from '../components/SourceStatus';
import { type FeedOptions, useActivityFeed } from '../hooks/useActivityFeed';
import { useNonVotingNotes } from '../hooks/useNonVotingNotes';
import { useRecentActivity } from '../hooks/useRecentActivity';
import { useSavedMatches } from '../hooks/useSavedMatches';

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
            {member.status === 'current' && <QuietPeriodNote isFetchEnabled={hasFirstActivity} />}
          </Stack>
          <SourceFailures sources={feed.sources} page="newest" />
        </>
      }
      footer={!savedMatches && <FeedFooter feed={feed} member={member} searchText={searchText} />}
    />
  );
}
