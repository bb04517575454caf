import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeading({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <View style={styles.bar} />
      <AppText role="heading" variant="section" style={layoutStyles.fill}>
        {title}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    heading: { paddingTop: SPACING.xs },
    bar: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.brand },
  }),
);
