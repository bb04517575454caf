import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { Row } from '@/components/primitives/Stack';
import { Skeleton } from '@/components/states/Skeleton';
import { RADIUS } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';

export function SummarySkeleton(): ReactNode {
  const styles = useStyles();
  const tileRow = (
    <Row>
      <View style={styles.tile} />
      <View style={styles.tile} />
    </Row>
  );
  return (
    <>
      <Card>
        {tileRow}
        {tileRow}
      </Card>
      <Skeleton label="Loading the Summary" squareSize={36} />
    </>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    tile: { flex: 1, height: 80, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
  }),
);
