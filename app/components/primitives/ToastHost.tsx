import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/services/toast';
import { useIsMotionReduced } from '@/services/useIsMotionReduced';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

// Clears the tab bar and the action bar of Item Detail.
const BOTTOM_BAR_CLEARANCE = 76;

type Props = ToastConfigParams<{ action?: ToastAction }> & { icon: IconName };

function ToastMessage({ icon, text1, props: { action }, isVisible, hide }: Props): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  if (!isVisible) return null;
  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      <Row gap="md" style={styles.toast}>
        <Icon name={icon} color="screenBackground" />
        <AppText variant="control" color="screenBackground" style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <AppText variant="button" color="screenBackground" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} icon="checkmark-circle" />,
  error: (params) => <ToastMessage {...params} icon="alert-circle" />,
  info: (params) => <ToastMessage {...params} icon="information-circle" />,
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
      paddingHorizontal: SPACING.card,
      borderRadius: RADIUS.card,
      backgroundColor: colors.textPrimary,
    },
    message: { flex: 1, paddingVertical: SPACING.card },
    action: { alignItems: 'center', justifyContent: 'center' },
    actionLabel: { textDecorationLine: 'underline' },
  }),
);
