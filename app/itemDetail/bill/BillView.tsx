import type { ReactNode } from 'react';

import { FullRecordLinks } from '@/components/feed/FullRecordLinks';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { useVisibleRows } from '@/components/primitives/useVisibleRows';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import type { BillSummary } from '@/model/activity/bill';
import { addCalendarDays, getEarlierDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { getEarliestTime } from '@/model/dates/timestamp';
import type { Member } from '@/model/member/member';
import { NOTHING_RECORDED } from '@/model/text/messages';
import { useBillDetail } from '@/queries/useBillDetail';
import { useBillStages } from '@/queries/useBillStages';
import { useBillTypes } from '@/queries/useBillTypes';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { BillOverview } from './BillOverview';
import { BillStatus } from './BillStatus';
import { BillTimeline } from './BillTimeline';
import { BillVoteRow } from './BillVoteRow';
import { BillVotesStatus } from './BillVotesStatus';
import { useBillVotes } from './useBillVotes';

interface Props {
  member: Member;
  billId: number;
  /** Shown until the bill's record is loaded. */
  title: string;
  /** The bill as the member's feed holds it, and when that was fetched. */
  listed?: { summary: BillSummary; fetchedAt: number };
}

/** Virtualised, because a bill can have over a hundred divisions. */
export function BillView({ member, billId, title, listed }: Props): ReactNode {
  const yesterday = addCalendarDays(useToday(), -1);
  const { isUnlocked } = useAccess();
  const detailState = useBillDetail(billId);
  const stagesState = useBillStages(billId);
  const typesState = useBillTypes();
  const detail = detailState.data;
  const stages = stagesState.data;
  const isListedNewer = !!listed && listed.fetchedAt > (detailState.fetchedAt ?? 0);
  const summary = isListedNewer ? listed.summary : (detail?.summary ?? listed?.summary);

  const typeName = typesState.data?.find(({ id }) => id === summary?.billTypeId)?.name;
  const names = [title, summary?.title, detail?.formerTitle].flatMap((name) => name ?? []);
  const billVotes = useBillVotes(member, { names, typeName, stages: stages ?? [] });
  const { votes, hasLockedDates } = billVotes;
  // The votes are matched on the bill's names and type, so "none" is unknown until those arrive.
  const isBillLoading = [detailState, typesState].some(({ status }) => status === 'loading');
  const getNonVotingNote = useNonVotingNotes(member);
  const { isRowVisible, onViewableItemsChanged } = useVisibleRows();
  const fetchedAt = getEarliestTime([
    detailState.fetchedAt ?? listed?.fetchedAt,
    stagesState.fetchedAt,
    billVotes.fetchedAt,
  ]);

  return (
    <ListScreen
      data={votes}
      keyExtractor={({ id }) => id}
      onViewableItemsChanged={onViewableItemsChanged}
      renderItem={({ item: vote, index }) => (
        <BillVoteRow
          vote={vote}
          votes={votes}
          member={member}
          nonVotingNote={getNonVotingNote(vote)}
          isOnScreen={isRowVisible(index)}
        />
      )}
      header={
        <>
          <OfflineBanner fetchedAt={fetchedAt} />
          <ItemHeading
            item={{ type: 'bill', title: summary?.title ?? title }}
            details={summary ? `Last updated ${formatLongDate(summary.date)}` : ''}
          />
          <BillOverview member={member} summary={summary} detail={detail} typeName={typeName} />
          <BillStatus stagesState={stagesState} detailStates={[detailState, typesState]} />
          {stages && (votes.length > 0 || !isBillLoading) && (
            <>
              <SectionHeading title={`How ${member.displayName} voted`} />
              <BillVotesStatus member={member} billVotes={billVotes} />
            </>
          )}
        </>
      }
      footer={
        <>
          {votes.length > 0 && (
            <Note text="Oldest first. A vote whose title does not name the bill is not listed here." />
          )}
          {hasLockedDates && <FullRecordLinks memberId={member.id} types={['vote']} />}
          {stages && <SectionHeading title="Stages" />}
          {stages?.length === 0 && <Note text={NOTHING_RECORDED} />}
          {!!stages?.length && (
            <BillTimeline
              stages={stages}
              confirmedDate={getEarlierDate(yesterday, summary?.date ?? yesterday)}
            />
          )}
          {!isUnlocked && <UnlockBanner title="Get the complete record" />}
        </>
      }
    />
  );
}
