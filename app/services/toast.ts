import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MIN_DURATION_MS = 4_000;
const DURATION_PER_CHARACTER_MS = 80;
const MIN_DURATION_WITH_ACTION_MS = 10_000;

export type ToastType = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(
  message: string,
  type: ToastType = 'success',
  action?: ToastAction,
): void {
  const minDurationMs = action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS;
  Toast.show({
    type,
    text1: message,
    visibilityTime: Math.max(minDurationMs, message.length * DURATION_PER_CHARACTER_MS),
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}
