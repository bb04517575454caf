import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { ListCard } from '@/components/primitives/Card';
import { IconBox, type IconName } from '@/components/primitives/Icon';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row, Stack } from '@/components/primitives/Stack';
import { EmptyGroupCard } from '@/member/EmptyGroupCard';
import type { Member } from '@/model/member/member';
import type { Career, CommonsPeriod } from '@/model/member/profile';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { NOT_RECORDED } from '@/model/text/messages';
import { SPACING } from '@/theme/metrics';
import { describePeriod } from './describePeriod';

function PeriodRow({
  icon,
  title,
  details,
}: {
  icon: IconName;
  title: string;
  details: string[];
}): ReactNode {
  return (
    <Row accessible aria-label={joinSentences([title, ...details])} gap="md" style={styles.row}>
      <IconBox name={icon} />
      <Stack isFlexible>
        <AppText variant="strong">{title}</AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="secondary">
            {detail}
          </AppText>
        ))}
      </Stack>
    </Row>
  );
}

function describeSeats({ seats }: CommonsPeriod, isCurrent: boolean): string[] {
  if (seats.length === 0) return [`Seat: ${NOT_RECORDED}`];
  return seats.map((seat) =>
    seats.length === 1 ? seat.name : joinDetails([seat.name, describePeriod(seat, isCurrent)]),
  );
}

export function CareerSections({ career, member }: { career: Career; member: Member }): ReactNode {
  const isCurrent = member.status === 'current';
  const { commonsPeriods, parties } = career;
  return (
    <>
      <SectionHeading title="In the Commons" />
      {commonsPeriods.length === 0 ? (
        <EmptyGroupCard />
      ) : (
        <ListCard>
          {commonsPeriods.map((period, index) => (
            <PeriodRow
              key={index}
              icon="calendar-outline"
              title={describePeriod(period, isCurrent)}
              details={describeSeats(period, isCurrent)}
            />
          ))}
        </ListCard>
      )}
      <SectionHeading title="Party history" />
      {parties.length === 0 ? (
        <EmptyGroupCard />
      ) : (
        <ListCard>
          {parties.map((party, index) => (
            <PeriodRow
              key={index}
              icon="flag-outline"
              title={party.name}
              details={[describePeriod(party, isCurrent)]}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm + 2 } });
