import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';

interface VisibleRows {
  isRowVisible: (index: number) => boolean;
  onViewableItemsChanged: FlashListProps<unknown>['onViewableItemsChanged'];
}

/** A list mounts rows beyond the screen. This tells them from those in view, so that only the latter fetch. */
export function useVisibleRows(): VisibleRows {
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  return {
    isRowVisible: (index) => visibleIndexes.includes(index),
    onViewableItemsChanged: ({ viewableItems }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
  };
}
