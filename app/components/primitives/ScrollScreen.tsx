import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useContentInsets } from '@/theme/useContentInsets';

/** The padding and keyboard behaviour of every scrolling screen. */
export function useScrollProps(): Pick<
  ScrollViewProps,
  'automaticallyAdjustKeyboardInsets' | 'onScrollBeginDrag' | 'keyboardShouldPersistTaps'
> & { contentContainerStyle: ViewStyle } {
  return {
    automaticallyAdjustKeyboardInsets: true,
    // Only a drag dismisses the keyboard, not the scroll that brings a focused field to the top.
    onScrollBeginDrag: () => Keyboard.dismiss(),
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { ...useContentInsets(), paddingTop: SPACING.xs },
  };
}

export function ScrollScreen({ children }: PropsWithChildren): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, { gap: SPACING.md }]}
    >
      {children}
    </ScrollView>
  );
}
