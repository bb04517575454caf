import { sortDescending } from '@/api/collections';
import type { ActivityItem } from '@/model/activity/activity';
import { type BillTitleParts, splitDivisionTitle } from '@/model/activity/billTitle';
import { groupBy } from '@/model/groupBy';

/** The votes on one bill, or the speeches in one debate. */
export interface ItemGroup {
  key: string;
  title: string;
  /** Newest first. */
  items: ActivityItem[];
}

/** The key of the votes whose titles name no bill. */
export const OTHER_VOTES_KEY = '';

const BILL_NUMBER = /\bNo\.? ?(\d+)\b/i;

/** "Finance Bill" and "Finance (No. 2) Bill" share a `billKey`, and can be two bills. */
function getGroupKey(parts: BillTitleParts | null): string {
  if (!parts) return OTHER_VOTES_KEY;
  return `${parts.billKey}/${BILL_NUMBER.exec(parts.billName)?.[1] ?? ''}`;
}

/** The bills with the most votes first, then the votes that name no bill. */
export function groupVotesByBill(items: ActivityItem[]): ItemGroup[] {
  const votes = items
    .filter((item) => item.type === 'vote')
    .map((item) => ({ item, parts: splitDivisionTitle(item.title) }));
  const groups = [...groupBy(votes, ({ parts }) => getGroupKey(parts))].map(([key, rows]) => {
    // Titles are typed by hand, and some leave out "Bill" or "[Lords]".
    const names = rows.flatMap(({ parts }) => parts?.billName ?? []);
    const [title = 'Other votes'] = sortDescending(names, (name) => [name.length]);
    return { key, title, items: rows.map(({ item }) => item) };
  });
  return sortDescending(groups, (group) => [
    Number(group.key !== OTHER_VOTES_KEY),
    group.items.length,
  ]);
}

/** The debates with the most speeches first. */
export function groupSpeechesByDebate(items: ActivityItem[]): ItemGroup[] {
  const speeches = items.filter((item) => item.type === 'speech');
  const speechesByDebate = groupBy(
    speeches,
    ({ date, debateId, title }) => `${date}/${debateId?.toUpperCase() ?? title}`,
  );
  const groups = [...speechesByDebate].map(([key, rows]) => ({
    key,
    title: rows[0].title,
    items: rows,
  }));
  return sortDescending(groups, (group) => [group.items.length]);
}
