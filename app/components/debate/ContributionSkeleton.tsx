import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '@/components/primitives/Stack';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

export function ContributionSkeleton({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label="Loading the debate"
      gap="lg"
      style={styles.container}
    >
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} gap="md">
          <Row gap="md">
            <View style={styles.portrait} />
            <View style={[styles.line, { width: '45%' }]} />
          </Row>
          <View style={styles.line} />
          <View style={styles.line} />
          <View style={[styles.line, { width: '60%' }]} />
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { paddingHorizontal: SPACING.card },
    portrait: {
      width: 40,
      height: 40,
      borderRadius: RADIUS.badge,
      backgroundColor: colors.surfaceMuted,
    },
    line: { height: 12, borderRadius: RADIUS.badge, backgroundColor: colors.surfaceMuted },
  }),
);
