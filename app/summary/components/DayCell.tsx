import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';
import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { formatDayAndMonth, formatMonthName } from '@/model/dates/formatDate';
import { joinSentences } from '@/model/text/formatText';
import type { DayCount } from '@/summary/summary';
import { formatTypeCounts } from '@/summary/summaryLabels';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/theme';

const MAX_BAR_HEIGHT = 22;
const MIN_BAR_HEIGHT = 4;

interface Props {
  day: DayCount;
  /** The count that a bar of full height stands for. */
  maxCount: number;
  hasMonthName: boolean;
  onPress: () => void;
}

/** A date above one bar for each type. Only a day with items is a control, or is read aloud. */
export function DayCell({ day, maxCount, hasMonthName, onPress }: Props): ReactNode {
  const { date, counts, totalCount, isComplete } = day;
  const styles = useStyles();
  const { colors } = useTheme();
  const hasItems = totalCount > 0;
  const content = (
    <View style={[styles.face, hasItems && styles.filled, !isComplete && styles.incomplete]}>
      <AppText
        variant="label"
        color={hasItems ? 'textPrimary' : 'textSecondary'}
        style={layoutStyles.centerText}
      >
        {Number(date.slice(-2))}
        {hasMonthName && ` ${formatMonthName(date)}`}
      </AppText>
      <View style={styles.bars}>
        {ACTIVITY_TYPES.filter((type) => counts[type] > 0).map((type) => (
          <View
            key={type}
            style={[
              styles.bar,
              {
                height: (MAX_BAR_HEIGHT * counts[type]) / maxCount,
                backgroundColor: colors[ACTIVITY_STYLES[type].color],
              },
            ]}
          />
        ))}
      </View>
    </View>
  );

  if (!hasItems)
    return (
      <View aria-hidden style={styles.cell}>
        {content}
      </View>
    );
  const label = joinSentences([
    `${formatDayAndMonth(date)}: ${formatTypeCounts(counts)}`,
    !isComplete && 'Not fully loaded',
  ]);
  return (
    <Touchable aria-label={label} style={styles.cell} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    cell: { flex: 1 },
    face: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: 2,
      margin: 2,
      paddingVertical: SPACING.xs,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADIUS.badge,
      backgroundColor: colors.screenBackground,
    },
    filled: { borderColor: colors.brandBorder, backgroundColor: colors.surfaceMuted },
    incomplete: { borderStyle: 'dashed', borderColor: colors.switchTrack },
    bars: {
      height: MAX_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      gap: 2,
    },
    bar: { width: 6, minHeight: MIN_BAR_HEIGHT, borderRadius: 2 },
  }),
);
