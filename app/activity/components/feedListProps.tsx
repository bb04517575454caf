import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../components/SectionHeading';
import type { ActivityItem } from '../../model/activity';
import { insertMonthHeadings, type MonthHeading } from '../../model/feed';
import { formatMonth } from '../../model/formatDate';
import { layoutStyles } from '../../theme/layoutStyles';

// The list holds its first visible row still while rows are inserted above it. At the top, that
// row is this one, so that late rows appear below the header instead of pushing it off screen.
const TOP_ANCHOR = { type: 'anchor', id: 'anchor' } as const;

type FeedRow = ActivityItem | MonthHeading | typeof TOP_ANCHOR;

/** The list properties that show `items` under month headings. */
export function createFeedListProps(
  items: ActivityItem[],
  renderCard: (item: ActivityItem) => ReactNode,
): FlashListProps<FeedRow> {
  return {
    data: [TOP_ANCHOR, ...insertMonthHeadings(items)],
    keyExtractor: (row) => row.id,
    getItemType: (row) => row.type,
    maintainVisibleContentPosition: { disabled: false },
    onEndReachedThreshold: 2,
    renderItem: ({ item: row }) => {
      if (row.type === 'anchor') return <View style={styles.anchor} />;
      return (
        <View style={layoutStyles.listItem}>
          {row.type === 'month' ? (
            <SectionHeading title={formatMonth(row.date)} />
          ) : (
            renderCard(row)
          )}
        </View>
      );
    },
  };
}

const styles = StyleSheet.create({ anchor: { height: 1 } });
