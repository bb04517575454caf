import type { ReactNode } from 'react';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Card, Divider } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row } from '@/components/primitives/Stack';
import { Byline } from '@/components/recordText/Byline';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { RetryCard } from '@/components/states/RetryCard';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { GlossaryCard } from '@/itemDetail/GlossaryCard';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import { describeBillStage, labelItemDate } from '@/model/activity/activityLabels';
import type { BillItem } from '@/model/activity/bill';
import { formatLongDate } from '@/model/dates/formatDate';
import { NOT_RECORDED, NOTHING_RECORDED } from '@/model/text/messages';
import { useBillDetail } from '@/queries/useBillDetail';
import { useBillStages } from '@/queries/useBillStages';
import { useBillTypes } from '@/queries/useBillTypes';
import { useToday } from '@/services/useToday';
import { layoutStyles } from '@/theme/layoutStyles';
import { BillTimeline } from './BillTimeline';

export function BillDetailView(props: ItemDetailProps<BillItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt } = props;
  const today = useToday();
  const detail = useBillDetail(item.billId);
  const stages = useBillStages(item.billId);
  const types = useBillTypes();
  const typeName = types.data?.find(({ id }) => id === item.billTypeId)?.name;
  const failedStates = [detail, types].filter(({ status }) => status === 'failed');

  return (
    <ScrollScreen>
      <OfflineBanner fetchedAt={stages.fetchedAt ?? fetchedAt} />
      <ItemHeading item={item} details={labelItemDate(item, formatLongDate(item.date))} />
      <Card gap="md">
        <Byline
          member={member}
          title={member.displayName}
          subtitle="Named as a sponsor of this bill"
        />
        {detail.data && (
          <AppText selectable variant="reading">
            {detail.data.longTitle ?? `Long title: ${NOT_RECORDED}`}
          </AppText>
        )}
        <Divider />
        <Row canWrap>
          {types.data && <Badge label={typeName ?? `Type: ${NOT_RECORDED}`} />}
          <StatusLabel status={item.status} />
          <AppText variant="secondary" style={layoutStyles.shrink}>
            {describeBillStage(item)}
          </AppText>
        </Row>
      </Card>
      {failedStates[0] && (
        <RetryCard
          subject="The bill’s details"
          error={failedStates[0].error}
          hasSavedData={failedStates.every(({ data }) => data !== undefined)}
          onRetry={() => failedStates.forEach((state) => void state.refetch())}
        />
      )}

      <SectionHeading title="Stages" />
      <ResourceStatus
        state={stages}
        subject="The stages"
        skeleton={<Skeleton label="Loading the stages" cardCount={1} />}
      />
      {stages.data?.length === 0 && <Note text={NOTHING_RECORDED} />}
      {!!stages.data?.length && (
        <Card>
          <BillTimeline stages={stages.data} today={today} />
          <Divider />
          <Note text="These are the dates that Parliament lists. A listed sitting does not always go ahead." />
        </Card>
      )}
      <GlossaryCard
        texts={[typeName, item.stageName, ...(stages.data ?? []).map(({ name }) => name)]}
      />
      {!isUnlocked && <UnlockBanner title="Get the complete record" />}
    </ScrollScreen>
  );
}
