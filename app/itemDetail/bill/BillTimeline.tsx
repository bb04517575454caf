import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExplainedText } from '@/components/glossary/ExplainedText';
import { AppText } from '@/components/primitives/AppText';
import { Card, Divider } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Row, Stack } from '@/components/primitives/Stack';
import type { BillStage } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { formatShortDate } from '@/model/dates/formatDate';
import { joinDetails, joinWords } from '@/model/text/formatText';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props {
  stages: BillStage[];
  /** The last day whose sittings the record can confirm. Later ones are only scheduled. */
  confirmedDate: CalendarDate;
}

interface StageProps {
  stage: BillStage;
  confirmedDate: CalendarDate;
  /** Only the first stage of each name explains it, as every stage recurs in the other House. */
  isExplained: boolean;
  isLast: boolean;
}

const MAX_LISTED_DATE_COUNT = 3;

function describeSittings(sittingDates: CalendarDate[]): string {
  const dates = sittingDates.map(formatShortDate);
  if (dates.length <= MAX_LISTED_DATE_COUNT) return joinWords(dates);
  return `${dates.length} sittings from ${dates[0]} to ${dates.at(-1)}`;
}

function StageRow({ stage, confirmedDate, isExplained, isLast }: StageProps): ReactNode {
  const styles = useStyles();
  const { name, house, sittingDates } = stage;
  const pastDates = sittingDates.filter((date) => date <= confirmedDate);
  const scheduledDates = sittingDates.filter((date) => date > confirmedDate);
  const details = joinDetails([
    house,
    sittingDates.length > 0 ? describeSittings(pastDates) : 'No date recorded',
  ]);
  const schedule = scheduledDates.length > 0 && `Scheduled for ${describeSittings(scheduledDates)}`;

  return (
    <Row testID="bill-stage" gap="md" style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.dot, pastDates.length > 0 && styles.filledDot]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Stack isFlexible style={!isLast && styles.text}>
        {isExplained ? (
          <ExplainedText variant="strong" text={name} />
        ) : (
          <AppText variant="strong">{name}</AppText>
        )}
        {details !== '' && <AppText variant="secondary">{details}</AppText>}
        {schedule && (
          <AppText variant="secondaryStrong" color="bill">
            {schedule}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

export function BillTimeline({ stages, confirmedDate }: Props): ReactNode {
  return (
    <Card>
      <View>
        {stages.map((stage, index) => (
          <StageRow
            key={stage.id}
            stage={stage}
            confirmedDate={confirmedDate}
            isExplained={stages.find(({ name }) => name === stage.name) === stage}
            isLast={index === stages.length - 1}
          />
        ))}
      </View>
      <Divider />
      <Note text="These are the dates that Parliament lists. A listed sitting does not always go ahead." />
    </Card>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: { alignItems: 'stretch' },
    track: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
    dot: {
      width: 13,
      height: 13,
      borderWidth: 2,
      borderColor: colors.textSecondary,
      borderRadius: RADIUS.pill,
    },
    filledDot: { borderColor: colors.bill, backgroundColor: colors.bill },
    connector: { flex: 1, width: 2, backgroundColor: colors.divider },
    text: { paddingBottom: SPACING.card },
  }),
);
