import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useScrollProps } from './ScrollScreen';
import { Stack } from './Stack';

// FlashList otherwise keeps every row that it has ever had on screen at once.
const MAX_RECYCLED_ROW_COUNT = 20;

export interface ListScreenProps<Item> extends FlashListProps<Item> {
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised screen. Rows space themselves, usually with `layoutStyles.listItem`. */
export function ListScreen<Item>({
  header,
  footer,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  return (
    <FlashList
      testID="list"
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      maintainVisibleContentPosition={{ disabled: true }}
      {...useScrollProps()}
      {...listProps}
      ListHeaderComponent={
        <Stack gap="md">
          {header}
          {/* Gives a gap above the rows only when the header renders something. */}
          <View />
        </Stack>
      }
      ListFooterComponent={<Stack gap="md">{footer}</Stack>}
    />
  );
}
