import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and pressed feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    />
  );
}
