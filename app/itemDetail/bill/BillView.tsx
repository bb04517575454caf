import type { ReactNode } from 'react';

import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import type { BillSummary } from '@/model/activity/bill';
import { addCalendarDays, getEarlierDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import { NOTHING_RECORDED } from '@/model/text/messages';
import { useBillDetail } from '@/queries/useBillDetail';
import { useBillStages } from '@/queries/useBillStages';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { BillOverview } from './BillOverview';
import { BillTimeline } from './BillTimeline';

interface Props {
  member: Member;
  billId: number;
  /** Shown until the bill's record is loaded. */
  title: string;
  /** The bill as the member's feed holds it, and when that was fetched. */
  listed?: { summary: BillSummary; fetchedAt: number };
}

export function BillView({ member, billId, title, listed }: Props): ReactNode {
  const today = useToday();
  const { isUnlocked } = useAccess();
  const detailState = useBillDetail(billId);
  const stagesState = useBillStages(billId);
  const detail = detailState.data;
  const stages = stagesState.data;
  const isListedNewer = !!listed && listed.fetchedAt > (detailState.fetchedAt ?? 0);
  const summary = isListedNewer ? listed.summary : (detail?.summary ?? listed?.summary);
  const yesterday = addCalendarDays(today, -1);

  return (
    <ScrollScreen>
      <OfflineBanner fetchedAt={stagesState.fetchedAt ?? listed?.fetchedAt ?? null} />
      <ItemHeading
        item={{ type: 'bill', title: summary?.title ?? title }}
        details={summary ? `Last updated ${formatLongDate(summary.date)}` : ''}
      />
      <BillOverview member={member} summary={summary} detailState={detailState} />
      <ResourceStatus
        state={detailState}
        subject="The bill’s details"
        skeleton={<Skeleton label="Loading the bill" cardCount={1} />}
      />
      <SectionHeading title="Stages" />
      <ResourceStatus
        state={stagesState}
        subject="The stages"
        skeleton={<Skeleton label="Loading the stages" cardCount={1} />}
      />
      {stages?.length === 0 && <Note text={NOTHING_RECORDED} />}
      {!!stages?.length && (
        <BillTimeline
          stages={stages}
          confirmedDate={getEarlierDate(yesterday, summary?.date ?? yesterday)}
        />
      )}
      {!isUnlocked && <UnlockBanner title="Get the complete record" />}
    </ScrollScreen>
  );
}
