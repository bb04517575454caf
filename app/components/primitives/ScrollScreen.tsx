import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useContentInsets } from '@/theme/useContentInsets';

/** The padding and keyboard behaviour of every scrolling screen. */
export function useScrollProps(): Pick<
  ScrollViewProps,
  'automaticallyAdjustKeyboardInsets' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
> & { contentContainerStyle: ViewStyle } {
  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardDismissMode: 'on-drag',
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
