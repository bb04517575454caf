import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props {
  ayeCount: number;
  noCount: number;
  /** The count that fills the whole width. */
  scaleCount?: number;
}

/** Decorative: the counts always stand beside it as text. */
export function TallyBar({ ayeCount, noCount, scaleCount = ayeCount + noCount }: Props): ReactNode {
  const styles = useStyles();
  const unusedCount = scaleCount - ayeCount - noCount;
  return (
    <View aria-hidden style={styles.bar}>
      {ayeCount > 0 && <View style={[styles.ayes, { flex: ayeCount }]} />}
      {noCount > 0 && <View style={[styles.noes, { flex: noCount }]} />}
      {unusedCount > 0 && <View style={{ flex: unusedCount }} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: 2,
      height: 8,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceMuted,
    },
    ayes: { minWidth: 2, backgroundColor: colors.positive },
    noes: { minWidth: 2, backgroundColor: colors.negative },
  }),
);
