import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Row, Stack } from '@/components/primitives/Stack';
import { RADIUS } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

interface Props {
  /** What a screen reader says: "Loading interests". */
  label: string;
  cardCount?: number;
  /** Starts each card with a square of this size, for a portrait or an icon. */
  squareSize?: number;
}

export function Skeleton({ label, cardCount = 3, squareSize }: Props): ReactNode {
  const styles = useStyles();
  const lineWidths: DimensionValue[] = squareSize ? ['70%', '45%'] : ['28%', '85%', '100%', '60%'];
  return (
    <Stack accessible role="progressbar" aria-label={label} gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            {!!squareSize && (
              <View style={[styles.square, { width: squareSize, height: squareSize }]} />
            )}
            <Stack isFlexible gap="md">
              {lineWidths.map((width) => (
                <View key={String(width)} style={[styles.line, { width }]} />
              ))}
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    square: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
    line: { height: 14, borderRadius: RADIUS.badge, backgroundColor: colors.surfaceMuted },
  }),
);
