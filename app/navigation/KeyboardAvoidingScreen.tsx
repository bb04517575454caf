import { useHeaderHeight } from '@react-navigation/elements';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';

import { layoutStyles } from '@/theme/layoutStyles';

/** An edge-to-edge Android window does not resize for the keyboard. On iOS, scroll views inset themselves. */
export function KeyboardAvoidingScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={layoutStyles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
