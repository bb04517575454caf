import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Row, Stack } from '@/components/primitives/Stack';
import type { BillStage } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { formatShortDate } from '@/model/dates/formatDate';
import { joinDetails, joinSentences, joinWords } from '@/model/text/formatText';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface StageProps {
  stage: BillStage;
  today: CalendarDate;
  isLast: boolean;
}

const MAX_LISTED_DATE_COUNT = 3;

function describeSittings(dates: string[]): string {
  if (dates.length <= MAX_LISTED_DATE_COUNT) return joinWords(dates);
  return `${dates.length} sittings from ${dates[0]} to ${dates.at(-1)}`;
}

function StageRow({ stage: { name, house, sittingDates }, today, isLast }: StageProps): ReactNode {
  const styles = useStyles();
  const pastDates = sittingDates.filter((date) => date < today).map(formatShortDate);
  const futureDates = sittingDates.filter((date) => date >= today).map(formatShortDate);
  const hasBegun = pastDates.length > 0;
  const details = joinDetails([
    house,
    sittingDates.length > 0 ? describeSittings(pastDates) : 'No date recorded',
  ]);
  const schedule = futureDates.length > 0 && `Scheduled for ${describeSittings(futureDates)}`;

  return (
    <Row
      accessible
      aria-label={joinSentences([name, details, schedule])}
      gap="md"
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.dot, hasBegun && styles.filledDot]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Stack isFlexible style={!isLast && styles.text}>
        <AppText variant="strong" color={hasBegun ? 'textPrimary' : 'textSecondary'}>
          {name}
        </AppText>
        {details !== '' && <AppText variant="secondary">{details}</AppText>}
        {schedule && (
          <AppText variant="secondaryStrong" color="brand">
            {schedule}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

export function BillTimeline({
  stages,
  today,
}: {
  stages: BillStage[];
  today: CalendarDate;
}): ReactNode {
  return (
    <View>
      {stages.map((stage, index) => (
        <StageRow key={stage.id} stage={stage} today={today} isLast={index === stages.length - 1} />
      ))}
    </View>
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
