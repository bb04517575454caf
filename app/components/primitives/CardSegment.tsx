import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

const EDGE_WIDTH = 3;

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  edgeColor?: string;
}

/** One row of a card that is too long to mount at once. Consecutive segments read as one card. */
export function CardSegment({ isFirst, isLast, edgeColor, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={isLast && styles.spacing}>
      <View
        style={[
          styles.segment,
          isFirst && styles.first,
          isLast && styles.last,
          edgeColor !== undefined && [styles.edge, { borderLeftColor: edgeColor }],
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    segment: { paddingHorizontal: SPACING.card, backgroundColor: colors.surface },
    edge: { borderLeftWidth: EDGE_WIDTH, paddingLeft: SPACING.card - EDGE_WIDTH },
    first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    spacing: { paddingBottom: SPACING.md },
  }),
);
