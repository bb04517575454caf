import type { ReactNode } from 'react';

import { FeedFailureCard } from '@/components/feed/FeedStatus';
import { Button } from '@/components/primitives/Button';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ACTIVITY_TYPES } from '@/model/activity/activity';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { type DateRange, getLastDays } from '@/model/dates/dateRange';
import { isNewerRecord, type Member } from '@/model/member/member';
import { getLastServiceDate } from '@/model/member/service';
import { useMember } from '@/queries/useMember';
import { useRoles } from '@/queries/useRoles';
import { type ScreenProps, useAppNavigation } from '@/services/useAppNavigation';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { CountTiles } from '@/summary/components/CountTiles';
import { LockedSummary } from '@/summary/components/LockedSummary';
import { MissingSummary } from '@/summary/components/MissingSummary';
import { SummaryHeader } from '@/summary/components/SummaryHeader';
import { SummarySections } from '@/summary/components/SummarySections';
import { createSummary, SUMMARY_DAY_COUNT } from '@/summary/summary';
import { type SavedFeed, useSavedFeed } from '@/summary/useSavedFeed';
import { describeService, explainZeros } from '@/summary/zeroNotes';

function FormerMemberCard({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <MessageCard
      icon="calendar-outline"
      title={title}
      detail={`The Summary covers only the last ${SUMMARY_DAY_COUNT} days. Their earlier record is in the Activity tab.`}
    >
      <Button variant="tinted" label="Back to the profile" onPress={() => navigation.goBack()} />
    </MessageCard>
  );
}

interface BodyProps {
  member: Member;
  range: DateRange;
  feed: SavedFeed;
}

function SummaryBody({ member, range, feed }: BodyProps): ReactNode {
  const navigation = useAppNavigation();
  const roles = useRoles(member.id, { isFetchEnabled: false }).data;
  const summary = createSummary(feed, member, range.endDate);
  const serviceNote = describeService(member, range);

  const hasLeftEarlier = getLastServiceDate(member, range.endDate) < range.startDate;
  if (serviceNote && hasLeftEarlier && feed.items.length === 0)
    return <FormerMemberCard title={serviceNote} />;
  if (Object.values(summary.coverage).every(({ extent }) => extent === 'none'))
    return <MissingSummary feed={feed} />;

  const hasDivisions = feed.items.some(({ type }) => type === 'vote');
  const zeroNotes = explainZeros(summary, { member, roles, range, hasDivisions });
  const openItems = (selection: SummarySelection): void =>
    navigation.navigate('SummaryItems', { member, selection });
  return (
    <>
      <CountTiles
        summary={summary}
        missingStatuses={feed.missingStatuses}
        notes={serviceNote ? [serviceNote, ...zeroNotes] : zeroNotes}
        onSelect={openItems}
      />
      <SummarySections summary={summary} onSelect={openItems} />
    </>
  );
}

function UnlockedSummary({ member }: { member: Member }): ReactNode {
  const range = getLastDays(SUMMARY_DAY_COUNT, useToday());
  const feed = useSavedFeed(member, ACTIVITY_TYPES, range);
  return (
    <ScrollScreen>
      <OfflineBanner fetchedAt={feed.fetchedAt} />
      <SummaryHeader member={member} range={range} feed={feed} />
      <FeedFailureCard feed={feed} />
      <SummaryBody member={member} range={range} feed={feed} />
    </ScrollScreen>
  );
}

export function SummaryScreen({ route: { params } }: ScreenProps<'Summary'>): ReactNode {
  // The profile can learn of a departure after it has opened this screen.
  const savedMember = useMember(params.member.id, { isFetchEnabled: false }).data;
  const member =
    savedMember && isNewerRecord(savedMember, params.member) ? savedMember : params.member;
  return useAccess().isUnlocked ? (
    <UnlockedSummary member={member} />
  ) : (
    <LockedSummary member={member} />
  );
}
