import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Row, Stack } from '@/components/primitives/Stack';
import { formatDayAndMonth } from '@/model/dates/formatDate';
import { formatCount, joinSentences } from '@/model/text/formatText';
import type { DayCount } from '@/summary/summary';
import { createStyleHook } from '@/theme/theme';

const CHART_HEIGHT = 80;

export function DayChart({ days }: { days: DayCount[] }): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(...days.map(({ count }) => count));
  const busiestDay = days.findLast(({ count }) => count === maxCount);
  const caption =
    busiestDay && maxCount > 0
      ? `Most in one day: ${formatCount(maxCount, 'item')}, on ${formatDayAndMonth(busiestDay.date)}`
      : 'No saved activity on these days';
  const dayDescriptions = days
    .filter(({ count }) => count > 0)
    .map(({ date, count }) => `${formatDayAndMonth(date)}: ${formatCount(count, 'item')}`);

  return (
    <Stack
      accessible
      role="img"
      aria-label={joinSentences(['Activity by day', caption, ...dayDescriptions])}
      gap="sm"
    >
      <AppText variant="secondary">{caption}</AppText>
      <View style={[styles.bars, maxCount > 0 && { height: CHART_HEIGHT }]}>
        {days.map(({ date, count }) => (
          <View
            key={date}
            style={[
              styles.emptyBar,
              count > 0 && [styles.bar, { height: (CHART_HEIGHT * count) / maxCount }],
            ]}
          />
        ))}
      </View>
      <Row isSpaceBetween canWrap>
        {[...days.slice(0, 1), ...days.slice(-1)].map(({ date }) => (
          <AppText key={date} variant="secondary">
            {formatDayAndMonth(date)}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
    emptyBar: { flex: 1, height: 2, borderRadius: 2, backgroundColor: colors.divider },
    bar: { minHeight: 4, backgroundColor: colors.brand },
  }),
);
