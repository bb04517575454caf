import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings in a row leave. */
  isFlexible?: boolean;
}

/** Lays children out from top to bottom. */
export function Stack({ gap, isFlexible, style, ...viewProps }: Props): ReactNode {
  return (
    <View {...viewProps} style={[gap && { gap: SPACING[gap] }, isFlexible && styles.fill, style]} />
  );
}

interface RowProps extends Props {
  /** Pushes the first and last children apart. */
  isSpaceBetween?: boolean;
  /** Continues on a new line when large text leaves no room. */
  canWrap?: boolean;
}

/** Lays children out side by side, centred vertically. */
export function Row({ gap = 'sm', isSpaceBetween, canWrap, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, isSpaceBetween && styles.spaceBetween, canWrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
});
