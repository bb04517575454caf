import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 10_000;

type ToastType = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(
  message: string,
  type: ToastType = 'success',
  action?: ToastAction,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}
