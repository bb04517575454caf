import type { FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActivityItem } from '@/model/activity/activity';
import type { CalendarMonth } from '@/model/dates/calendarDate';
import { useFeedFetchTime, useFeedRequests } from '@/queries/feed/useFeed';
import type { FeedList } from '@/queries/feed/useFeedList';
import { createFeedRows, type FeedRow, getRowRange, type ItemRow } from './feedRows';
import { GapMarker } from './GapMarker';
import { MonthHeading } from './MonthHeading';

/** Missing pages are requested this many rows before they reach the screen. */
const PREFETCH_ROW_COUNT = 30;

interface FeedRowsOptions {
  /** Draws an item's row, with the space below it. */
  renderItemRow: (row: ItemRow, isOnScreen: boolean) => ReactNode;
  isGrouped?: boolean;
  /** Gives each month heading a button that calls this. */
  onChooseMonth?: (month: CalendarMonth) => void;
}

interface FeedRows {
  listProps: FlashListProps<FeedRow>;
  visibleItems: ActivityItem[];
  /** When the oldest of the pages on screen was fetched. */
  fetchedAt: number | null;
}

/** Lays out `list` for a FlashList. It loads what is missing near the screen and refreshes what is stale on it. */
export function useFeedRows(
  list: FeedList,
  { renderItemRow, isGrouped = false, onChooseMonth }: FeedRowsOptions,
): FeedRows {
  const {
    listId,
    member,
    range,
    items,
    gaps,
    options: { types, searchText, fetchPolicy, month = null },
  } = list;
  const rows = createFeedRows({ items, gaps }, { range, month, isGrouped });
  // FlashList reports a change of indexes, and not a change of the rows at those indexes.
  const [[firstIndex, lastIndex], setVisibleIndexes] = useState<[number, number]>([0, 0]);

  const isPagingEnabled = fetchPolicy === 'stalePages';
  useFeedRequests(member, {
    types,
    searchText,
    range: getRowRange(
      rows,
      firstIndex - PREFETCH_ROW_COUNT,
      lastIndex + PREFETCH_ROW_COUNT,
      range,
    ),
    fetchPolicy: isPagingEnabled ? 'missingPages' : 'none',
  });
  const fetchedAt = useFeedFetchTime(member, {
    types,
    searchText,
    range: getRowRange(rows, firstIndex, Math.max(lastIndex, 1), range),
    fetchPolicy: isPagingEnabled ? 'stalePages' : 'none',
  });

  function renderRow(row: FeedRow, index: number): ReactNode {
    switch (row.kind) {
      case 'anchor':
        return <View style={styles.anchor} />;
      case 'month':
        return (
          <MonthHeading
            row={row}
            isChosen={row.key === month}
            types={types}
            onChooseMonth={onChooseMonth}
          />
        );
      case 'gap':
        return <GapMarker gaps={row.gaps} onRetry={list.retry} />;
      case 'item':
        return renderItemRow(row, index >= firstIndex && index <= lastIndex);
    }
  }

  return {
    fetchedAt,
    visibleItems: rows
      .slice(firstIndex, lastIndex + 1)
      .flatMap((row) => (row.kind === 'item' ? [row.item] : [])),
    listProps: {
      data: rows,
      // FlashList holds a row still if it finds its key again, which must not happen in another list.
      keyExtractor: (row) => `${listId}/${row.key}`,
      getItemType: (row) => (row.kind === 'item' ? row.item.type : row.kind),
      renderItem: ({ item: row, index }) => <>{renderRow(row, index)}</>,
      maintainVisibleContentPosition: { disabled: false },
      onEndReachedThreshold: 2,
      onEndReached: list.loadOlder,
      onViewableItemsChanged: ({ viewableItems }) =>
        setVisibleIndexes([viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0]),
    },
  };
}

const styles = StyleSheet.create({ anchor: { height: 1 } });
