import type { ReactNode } from 'react';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { ExplainedText } from '@/components/glossary/ExplainedText';
import { AppText } from '@/components/primitives/AppText';
import { Card, Divider } from '@/components/primitives/Card';
import { Stack } from '@/components/primitives/Stack';
import { Byline } from '@/components/recordText/Byline';
import type { BillDetail, BillSponsor, BillSummary } from '@/model/activity/bill';
import { describeBillStage } from '@/model/activity/billStage';
import type { Member } from '@/model/member/member';
import { joinDetails } from '@/model/text/formatText';
import { NOT_RECORDED } from '@/model/text/messages';
import { useToday } from '@/services/useToday';
import { useTheme } from '@/theme/theme';

interface Props {
  member: Member;
  summary: BillSummary | undefined;
  detail: BillDetail | undefined;
  typeName: string | undefined;
}

function SponsorByline({ sponsor, member }: { sponsor: BillSponsor; member: Member }): ReactNode {
  const isMember = sponsor.memberId === member.id;
  const name = isMember ? member.displayName : sponsor.name;
  return (
    <Byline
      member={isMember ? member : null}
      icon={name ? 'person-outline' : 'business-outline'}
      title={name ?? sponsor.organisation ?? NOT_RECORDED}
      subtitle={joinDetails(['Sponsor', name && sponsor.organisation])}
    />
  );
}

/** What the bill is, how far it got and who sponsors it. */
export function BillOverview({ member, summary, detail, typeName }: Props): ReactNode {
  const today = useToday();
  const { colors } = useTheme();

  if (!summary && !detail) return null;

  return (
    <Card edgeColor={colors.bill} gap="md">
      {detail && (
        <AppText selectable variant="quote">
          {detail.longTitle ?? `Long title: ${NOT_RECORDED}`}
        </AppText>
      )}
      {summary && (
        <Stack gap="xs">
          <StatusLabel status={summary.status} />
          <ExplainedText variant="strong" text={describeBillStage(summary, today)} />
          {typeName && <ExplainedText variant="secondary" text={typeName} />}
        </Stack>
      )}
      {!!detail?.sponsors?.length && <Divider />}
      {detail?.sponsors?.map((sponsor, index) => (
        <SponsorByline key={index} sponsor={sponsor} member={member} />
      ))}
    </Card>
  );
}
