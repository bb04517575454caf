import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

/**
 * Calls `onNearTop` when the user scrolls up within a screen of the top. FlashList's `onStartReached`
 * would also fire on landing at a month, and load a newer month that nobody asked for.
 */
export function useScrollUpHandlers(
  onNearTop: (() => void) | null,
): Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag'> & { reset: () => void } {
  // Null until the user drags, so that a programmatic scroll is ignored.
  const lastOffset = useRef<number | null>(null);
  return {
    reset: () => {
      lastOffset.current = null;
    },
    onScrollBeginDrag: ({ nativeEvent }) => {
      lastOffset.current = nativeEvent.contentOffset.y;
    },
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      if (lastOffset.current === null) return;
      const isNearTop =
        contentOffset.y < lastOffset.current && contentOffset.y < layoutMeasurement.height;
      // One drag loads one month.
      lastOffset.current = isNearTop && onNearTop ? null : contentOffset.y;
      if (isNearTop) onNearTop?.();
    },
  };
}
