import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useIsMotionReduced } from '@/services/useIsMotionReduced';
import { layoutStyles } from '@/theme/layoutStyles';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

// Clears the tab bar and the action bar of Item Detail.
const BOTTOM_BAR_CLEARANCE = 76;

function ToastMessage({ icon, text }: { icon: IconName; text: string | undefined }): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      <Row gap="md" style={styles.toast}>
        <Icon name={icon} color="screenBackground" />
        <AppText variant="control" color="screenBackground" style={layoutStyles.fill}>
          {text}
        </AppText>
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon="checkmark-circle" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage icon="alert-circle" text={text1} />,
  info: ({ text1, isVisible }) =>
    isVisible && <ToastMessage icon="information-circle" text={text1} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 180 }}
    />
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { width: '100%' },
    toast: {
      padding: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.textPrimary,
    },
  }),
);
