import { createContext, type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/services/useRequiredContext';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { HeightLock } from './HeightLock';

interface ToolbarLayout {
  /** Scrolls away above the toolbar. */
  leadingContent: ReactNode;
  isLeadingContentHidden: boolean;
  toolbar: ReactNode;
  /** The scroll offset at which the toolbar reaches the top. */
  toolbarOffset: number;
  setToolbarOffset: (offset: number) => void;
}

// FlashList remounts when its scroll component changes identity, so these cannot be bound as props.
export const ToolbarLayoutContext = createContext<ToolbarLayout | null>(null);

const STICKY_INDICES = [1];

/**
 * A list's scroll component, with a toolbar that sticks to the top. FlashList's own sticky rows are
 * second copies, which a screen reader reads twice and in which a text field loses its focus.
 */
export function ToolbarScrollView({
  children,
  contentContainerStyle,
  maintainVisibleContentPosition,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  const { leadingContent, isLeadingContentHidden, toolbar, toolbarOffset, setToolbarOffset } =
    useRequiredContext(ToolbarLayoutContext, 'ToolbarLayoutContext');
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);

  return (
    <ScrollView
      {...scrollProps}
      stickyHeaderIndices={STICKY_INDICES}
      // The platform must track FlashList's anchor view. That follows `leadingContent`, because the
      // sticky toolbar's z-index mounts it last.
      maintainVisibleContentPosition={
        maintainVisibleContentPosition && {
          ...maintainVisibleContentPosition,
          minIndexForVisible: 1,
        }
      }
      // The toolbar keeps its position when a filter leaves less than a screenful of rows.
      contentContainerStyle={[
        contentContainerStyle,
        !!toolbar && { minHeight: toolbarOffset + viewportHeight },
      ]}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <HeightLock
        testID="leading-content"
        isLocked={isLeadingContentHidden}
        style={styles.leadingContent}
        onLayout={({ nativeEvent: { layout } }) => setToolbarOffset(layout.y + layout.height)}
      >
        {leadingContent}
      </HeightLock>
      <View style={styles.toolbar}>{toolbar}</View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    leadingContent: { gap: SPACING.md, paddingBottom: SPACING.xs },
    toolbar: { paddingVertical: SPACING.xs, backgroundColor: colors.screenBackground },
  }),
);
