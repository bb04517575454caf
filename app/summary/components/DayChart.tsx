import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { AppText } from '@/components/primitives/AppText';
import { DotLabel } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { formatDayAndMonth } from '@/model/dates/formatDate';
import { formatCount, joinSentences, joinWords } from '@/model/text/formatText';
import type { DayCount, Summary } from '@/summary/summary';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { DayCell } from './DayCell';
import { OmissionNote } from './OmissionNote';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const WEEK_LENGTH = WEEKDAY_INITIALS.length;
const MIN_GRID_WIDTH = WEEK_LENGTH * MIN_TOUCH_SIZE;
/** Above this, a month's name is wider than a day. */
const MAX_MONTH_NAME_FONT_SCALE = 1.5;

/** Rows from Monday to Sunday. A day before the first or after the last of `days` is undefined. */
function splitIntoWeeks(days: DayCount[]): (DayCount | undefined)[][] {
  const firstColumn = days[0]
    ? (new Date(days[0].date).getUTCDay() + WEEK_LENGTH - 1) % WEEK_LENGTH
    : 0;
  return Array.from({ length: Math.ceil((firstColumn + days.length) / WEEK_LENGTH) }, (_, row) =>
    WEEKDAY_INITIALS.map((_initial, column) => days[row * WEEK_LENGTH + column - firstColumn]),
  );
}

function describeBusiestDay(days: DayCount[]): string {
  const maxCount = Math.max(...days.map(({ totalCount }) => totalCount));
  const dates = days
    .filter(({ totalCount }) => totalCount === maxCount)
    .map(({ date }) => formatDayAndMonth(date));
  return `Most in one day: ${formatCount(maxCount, 'item')}, on ${dates.length > 2 ? `${dates.length} days` : joinWords(dates)}`;
}

interface Props {
  summary: Summary;
  onSelect: (selection: SummarySelection) => void;
}

/** A calendar, because 30 bars side by side are too narrow to tap. */
export function DayChart({ summary: { days, counts, coverage }, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const canNameMonths = useWindowDimensions().fontScale <= MAX_MONTH_NAME_FONT_SCALE;
  const maxCount = Math.max(...days.flatMap((day) => Object.values(day.counts)));
  const caption = describeBusiestDay(days);

  return (
    <Card style={styles.card}>
      <Stack gap="sm" style={styles.text}>
        <AppText variant="secondary" aria-label={joinSentences(['Activity by day', caption])}>
          {caption}
        </AppText>
        <OmissionNote coverages={Object.values(coverage)} />
      </Stack>
      <View style={styles.grid}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {WEEKDAY_INITIALS.map((initial, column) => (
            <AppText
              key={column}
              variant="label"
              color="textSecondary"
              style={[layoutStyles.fill, layoutStyles.centerText]}
            >
              {initial}
            </AppText>
          ))}
        </View>
        {splitIntoWeeks(days).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  maxCount={maxCount}
                  hasMonthName={canNameMonths && (day === days[0] || day.date.endsWith('-01'))}
                  onPress={() => onSelect({ kind: 'day', date: day.date })}
                />
              ) : (
                <View key={column} style={layoutStyles.fill} />
              ),
            )}
          </View>
        ))}
      </View>
      <Row aria-hidden canWrap gap="md" style={styles.text}>
        {ACTIVITY_TYPES.filter((type) => counts[type] > 0).map((type) => (
          <DotLabel
            key={type}
            label={TYPE_LABELS[type].plural}
            dotColor={colors[ACTIVITY_STYLES[type].color]}
          />
        ))}
        {days.some(({ isComplete }) => !isComplete) && (
          <AppText variant="secondary">Dashed days are not fully loaded</AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt screen, seven touch targets need part of the gutters.
  card: {
    width: '100%',
    minWidth: MIN_GRID_WIDTH + SPACING.xs,
    alignSelf: 'center',
    paddingHorizontal: 0,
  },
  grid: { width: '94%', minWidth: MIN_GRID_WIDTH, alignSelf: 'center' },
  text: { paddingHorizontal: SPACING.card },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
});
