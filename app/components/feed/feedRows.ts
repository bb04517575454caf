import type { ActivityItem } from '@/model/activity/activity';
import { splitDivisionTitle } from '@/model/activity/billTitle';
import {
  type CalendarDate,
  type CalendarMonth,
  compareNewestFirst,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
} from '@/model/dates/calendarDate';
import { type DateRange, includesDate } from '@/model/dates/dateRange';
import { groupBy } from '@/model/groupBy';
import type { FeedGap, FeedResult } from '@/queries/feed/selectFeed';

/** An item's position in a card that it shares with others. */
export interface CardGroup {
  title: string;
  index: number;
  itemCount: number;
  /** Leaves out the badge and the date, for a `title` that is the date. */
  isTitleOnly?: boolean;
}

export interface ItemRow {
  kind: 'item';
  key: string;
  date: CalendarDate;
  item: ActivityItem;
  group: CardGroup | null;
}

export interface GapRow {
  kind: 'gap';
  key: string;
  date: CalendarDate;
  /** They share their dates and status. */
  gaps: [FeedGap, ...FeedGap[]];
}

export interface MonthRow {
  kind: 'month';
  key: CalendarMonth;
  date: CalendarDate;
  /** True for the month that the user went to, once it is known to hold nothing. */
  isEmpty: boolean;
}

/** A list holds its first visible row still. With this one there, late rows appear below it and not off screen. */
export interface AnchorRow {
  kind: 'anchor';
  key: 'anchor';
  date: CalendarDate;
}

export type FeedRow = ItemRow | GapRow | MonthRow | AnchorRow;

interface RowOptions {
  range: DateRange;
  /** The month that the user went to, which always has a heading. */
  month: CalendarMonth | null;
  isGrouped: boolean;
}

/** Returns the items and the gaps between them under month headings, newest first. */
export function createFeedRows(
  { items, gaps }: Pick<FeedResult, 'items' | 'gaps'>,
  { range, month, isGrouped }: RowOptions,
): FeedRow[] {
  const datedRows = [...createGapRows(gaps, range), ...createItemRows(items, isGrouped)];
  const headingMonths = new Set(datedRows.map(({ date }) => getMonth(date)));
  const isMonthEmpty =
    month !== null &&
    !headingMonths.has(month) &&
    !gaps.some((gap) => includesDate(gap, getMonthStart(month)));
  if (month) headingMonths.add(month);
  const monthRows = [...headingMonths].map((key): MonthRow => ({
    kind: 'month',
    key,
    date: getMonthEnd(key),
    isEmpty: key === month && isMonthEmpty,
  }));

  const rows = [...monthRows, ...datedRows].sort(compareNewestFirst);
  return month ? rows : [{ kind: 'anchor', key: 'anchor', date: range.endDate }, ...rows];
}

/** The dates from the row before `firstIndex` to the row after `lastIndex`, or to the ends of `range`. */
export function getRowRange(
  rows: FeedRow[],
  firstIndex: number,
  lastIndex: number,
  range: DateRange,
): DateRange {
  const endDate = rows[Math.min(firstIndex, rows.length) - 1]?.date ?? range.endDate;
  return {
    startDate: getLaterDate(rows[lastIndex + 1]?.date ?? range.startDate, range.startDate),
    endDate: getEarlierDate(endDate, range.endDate),
  };
}

/** The status line names a gap at the top of the list, so it needs no row. */
export function isLeadingGap(gap: FeedGap, range: DateRange): boolean {
  return gap.endDate >= range.endDate;
}

function createGapRows(gaps: FeedGap[], range: DateRange): GapRow[] {
  const gapsByKey = groupBy(
    gaps.filter((gap) => !isLeadingGap(gap, range)),
    ({ startDate, endDate, status }) => `gap ${startDate} ${endDate} ${status}`,
  );
  return [...gapsByKey].map(([key, rowGaps]) => ({
    kind: 'gap',
    key,
    date: rowGaps[0].endDate,
    gaps: rowGaps,
  }));
}

/** One bill's votes on one day share a card, as do the speeches in one debate. */
function createItemRows(items: ActivityItem[], isGrouped: boolean): ItemRow[] {
  const cards = groupBy(items, (item) => (isGrouped ? getCardKey(item) : item.id));
  return [...cards.values()].flatMap((cardItems) => {
    const title = cardItems.length > 1 ? getGroupTitle(cardItems[0]) : null;
    return cardItems.map((item, index): ItemRow => ({
      kind: 'item',
      key: item.id,
      date: item.date,
      item,
      group: title === null ? null : { title, index, itemCount: cardItems.length },
    }));
  });
}

function getCardKey(item: ActivityItem): string {
  const title = getGroupTitle(item);
  const debateId = item.type === 'speech' && item.debateId;
  return title === null ? item.id : `${item.type} ${item.date} ${title} ${debateId}`;
}

// A list is rebuilt whenever a page arrives, and parsing a title takes several regular expressions.
const billNamesByItem = new WeakMap<ActivityItem, string | null>();

function getGroupTitle(item: ActivityItem): string | null {
  if (item.type === 'speech') return item.title;
  if (item.type !== 'vote') return null;
  if (!billNamesByItem.has(item))
    billNamesByItem.set(item, splitDivisionTitle(item.title)?.billName ?? null);
  return billNamesByItem.get(item) ?? null;
}
