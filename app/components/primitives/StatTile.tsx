import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSentences } from '@/model/text/formatText';
import type { ColorToken } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** Null when the count is unknown. */
  count: number | null;
  color: ColorToken;
  caption?: string | null;
}

export function StatTile({ label, count, color, caption }: Props): ReactNode {
  const styles = useStyles();
  const spokenLabel = joinSentences([count === null ? label : `${label}: ${count}`, caption]);
  return (
    <View accessible aria-label={spokenLabel} style={styles.tile}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="figure" color={count === null ? 'textSecondary' : color}>
        {count ?? '–'}
      </AppText>
      {!!caption && <AppText variant="secondary">{caption}</AppText>}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignSelf: 'stretch',
      padding: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
