import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import type { ActivityItem } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { insertMonthHeadings, type MonthHeading, type SourceData } from '@/model/activity/feed';
import { formatMonth } from '@/model/dates/formatDate';
import { layoutStyles } from '@/theme/layoutStyles';

// The list holds its first visible row still while rows are inserted above it. At the top, that
// row is this one, so that late rows appear below the header instead of pushing it off screen.
const TOP_ANCHOR = { type: 'anchor', id: 'anchor' } as const;

interface FeedContent {
  items: ActivityItem[];
  sources?: SourceData[];
}

interface GapRow {
  type: 'gap';
  id: string;
  text: string;
}

type FeedRow = ActivityItem | MonthHeading | GapRow | typeof TOP_ANCHOR;

/** Marks the point below which a late source is missing from rows that were already on screen. */
function createRows({ items, sources = [] }: FeedContent): FeedRow[] {
  const rows: FeedRow[] = [TOP_ANCHOR, ...insertMonthHeadings(items)];
  for (const { type, coverage } of sources) {
    const nextDate = coverage?.nextDate;
    const index = nextDate ? rows.findIndex((row) => 'date' in row && row.date <= nextDate) : -1;
    const text = `${TYPE_LABELS[type].plural} from here down have not loaded yet.`;
    if (index !== -1) rows.splice(index, 0, { type: 'gap', id: `gap-${type}`, text });
  }
  return rows;
}

/** The list properties that show the items under month headings. */
export function createFeedListProps(
  content: FeedContent,
  renderCard: (item: ActivityItem) => ReactNode,
): FlashListProps<FeedRow> {
  function renderRow(row: ActivityItem | MonthHeading | GapRow): ReactNode {
    if (row.type === 'month') return <SectionHeading title={formatMonth(row.date)} />;
    return row.type === 'gap' ? (
      <Banner icon="hourglass-outline" text={row.text} />
    ) : (
      renderCard(row)
    );
  }

  return {
    data: createRows(content),
    keyExtractor: (row) => row.id,
    getItemType: (row) => row.type,
    maintainVisibleContentPosition: { disabled: false },
    onEndReachedThreshold: 2,
    renderItem: ({ item: row }) => {
      if (row.type === 'anchor') return <View style={styles.anchor} />;
      return <View style={layoutStyles.listItem}>{renderRow(row)}</View>;
    },
  };
}

const styles = StyleSheet.create({ anchor: { height: 1 } });
