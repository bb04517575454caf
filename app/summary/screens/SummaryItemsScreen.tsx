import type { ReactElement, ReactNode } from 'react';

import { ActivityCard } from '@/components/feed/ActivityCard';
import { createFeedRows, type ItemRow } from '@/components/feed/feedRows';
import { FeedFailureCard } from '@/components/feed/FeedStatus';
import { AppText } from '@/components/primitives/AppText';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { getLastDays } from '@/model/dates/dateRange';
import { isUnrecordedVote } from '@/model/member/service';
import { joinDetails } from '@/model/text/formatText';
import type { ScreenProps } from '@/services/useAppNavigation';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { LockedSummary } from '@/summary/components/LockedSummary';
import { OmissionNote } from '@/summary/components/OmissionNote';
import { SavedFeedStatus } from '@/summary/components/SavedFeedStatus';
import { TopicCard } from '@/summary/components/TopicCard';
import { formatRanges } from '@/summary/coverage';
import { getSelectionTypes, selectItems } from '@/summary/selection';
import { countByType, selectCountedItems, SUMMARY_DAY_COUNT } from '@/summary/summary';
import { formatTypeCounts, getSelectionTitle } from '@/summary/summaryLabels';
import { isSpeechOrQuestion } from '@/summary/topics/ownWords';
import { useSavedFeed } from '@/summary/useSavedFeed';

type Props = ScreenProps<'SummaryItems'>['route']['params'];

function SummaryItems({ member, selection }: Props): ReactNode {
  const summaryRange = getLastDays(SUMMARY_DAY_COUNT, useToday());
  const range = selection.kind === 'day' ? getLastDays(1, selection.date) : summaryRange;
  const types = getSelectionTypes(selection);
  const feed = useSavedFeed(member, types, range);
  const { items: countedItems, coverage } = selectCountedItems(feed, member, range);
  const items = selectItems(countedItems, selection);
  const rows = createFeedRows(
    { items, gaps: [] },
    { range, month: null, isGrouped: selection.kind !== 'topic' },
  ).filter((row) => row.kind === 'item');

  const hasUnrecordedVotes = selectItems(feed.items.filter(isUnrecordedVote), selection).length > 0;

  function renderRow({ item, group }: ItemRow): ReactElement {
    return selection.kind === 'topic' && isSpeechOrQuestion(item) ? (
      <TopicCard item={item} member={member} term={selection.term} />
    ) : (
      <ActivityCard item={item} member={member} group={group} nonVotingNote={null} />
    );
  }

  return (
    <ListScreen
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ item }) => item.type}
      renderItem={({ item: row }) => renderRow(row)}
      header={
        <>
          <OfflineBanner fetchedAt={feed.fetchedAt} />
          <Stack gap="xs">
            <AppText variant="secondary">
              {joinDetails([member.displayName, selection.kind !== 'day' && formatRanges([range])])}
            </AppText>
            <AppText role="heading" variant="title">
              {getSelectionTitle(selection)}
            </AppText>
            <AppText>{formatTypeCounts(countByType(items)) || 'No items'}</AppText>
          </Stack>
          <Stack gap="xs">
            <SavedFeedStatus feed={feed} />
            <OmissionNote coverages={types.map((type) => coverage[type])} />
          </Stack>
          <FeedFailureCard feed={feed} />
        </>
      }
      footer={
        hasUnrecordedVotes && (
          <Note text="Divisions with no vote recorded for this MP are not counted here. The Activity tab lists them." />
        )
      }
    />
  );
}

/** Lists the items that one figure of the Summary counts. */
export function SummaryItemsScreen({ route: { params } }: ScreenProps<'SummaryItems'>): ReactNode {
  return useAccess().isUnlocked ? (
    <SummaryItems {...params} />
  ) : (
    <LockedSummary member={params.member} />
  );
}
