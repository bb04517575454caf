import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openWebPage } from '@/services/deviceActions';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';
import { Button } from './Button';
import { Row } from './Stack';

/** The bar at the foot of a record. `children` are further actions. */
export function OriginalRecordBar({
  url,
  children,
}: PropsWithChildren<{ url: string }>): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  return (
    <Row style={[styles.bar, { paddingHorizontal, paddingBottom: paddingBottom - SPACING.xs }]}>
      <Button
        icon="open-outline"
        label="View original record"
        style={layoutStyles.fill}
        onPress={() => openWebPage(url)}
      />
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      alignItems: 'stretch',
      paddingTop: SPACING.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
  }),
);
