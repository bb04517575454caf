import { FREE_WINDOW_DAYS } from '@/model/access';
import type { ActivityItem } from '@/model/activity/activity';
import {
  BILL_STATUS_LABELS,
  getVoteNote,
  labelItemDate,
  MEMBER_VOTE_LABELS,
  OUTCOME_LABELS,
  QUESTION_STATE_LABELS,
} from '@/model/activity/activityLabels';
import { describeBillStage } from '@/model/activity/billStage';
import type { VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { formatWeekdayDate } from '@/model/dates/formatDate';
import { isUnrecordedVote } from '@/model/member/service';
import type { SubjectHeadline } from '@/model/subject/subjectHeadline';
import type { FeedResult } from '@/queries/feed/selectFeed';

/** One row of Home: an item, or a member's speeches in one debate. */
export interface LatestEntry {
  /** The newest of the entry's items. */
  item: ActivityItem;
  itemCount: number;
}

export interface NewCount {
  count: number;
  /** True if more new items can lie in dates that are not loaded. */
  isLowerBound: boolean;
}

/** A division with no recorded vote is nothing that the member did. */
function isMemberAction(item: ActivityItem): boolean {
  return !isUnrecordedVote(item);
}

/** `items` are newest first. */
export function listLatestEntries(items: ActivityItem[], maxCount: number): LatestEntry[] {
  const entries = new Map<string, LatestEntry>();
  for (const item of items.filter(isMemberAction)) {
    const key = item.type === 'speech' ? `${item.date} ${item.debateId ?? item.title}` : item.id;
    const entry = entries.get(key);
    if (entry) entry.itemCount += 1;
    else if (entries.size < maxCount) entries.set(key, { item, itemCount: 1 });
  }
  return [...entries.values()];
}

export function countNewItems(
  { items, gaps }: Pick<FeedResult, 'items' | 'gaps'>,
  unseenItems: ActivityItem[],
): NewCount {
  const isLowerBound = gaps.some(({ type, endDate }) => {
    const itemAfterGap = items.findLast((item) => item.type === type && item.date > endDate);
    return itemAfterGap !== undefined && unseenItems.includes(itemAfterGap);
  });
  return { count: unseenItems.filter(isMemberAction).length, isLowerBound };
}

/** "3 new", "25+ new", or null for none. */
export function formatNewCount({ count, isLowerBound }: NewCount): string | null {
  return count === 0 ? null : `${count}${isLowerBound ? '+' : ''} new`;
}

/** "Thu 7 Jan", with no-break spaces. */
export function formatEntryDate(date: CalendarDate): string {
  return formatWeekdayDate(date).replaceAll(' ', '\u00a0');
}

function describeOutcome({ outcome, ayeCount, noCount }: VoteItem): string {
  return `${OUTCOME_LABELS[outcome].replace('.', '')}, ${ayeCount} to ${noCount}`;
}

/** What the member did, what came of it and when. */
export function describeEntry(
  { item, itemCount }: LatestEntry,
  formattedDate: string,
): (string | null)[] {
  switch (item.type) {
    case 'vote':
      return [MEMBER_VOTE_LABELS[item.memberVote], describeOutcome(item), formattedDate];
    case 'speech':
      return [itemCount > 1 ? `Spoke ${itemCount} times` : 'Spoke', formattedDate];
    case 'question':
      return [`Asked ${formattedDate}`, QUESTION_STATE_LABELS[item.state]];
    case 'bill':
      return [
        BILL_STATUS_LABELS[item.status] ?? describeBillStage(item),
        labelItemDate(item, formattedDate),
      ];
  }
}

/** What an Aye means in `item`: its subject with the direction, or else its procedural note. */
export function describeVoteMeaning(
  item: ActivityItem,
  headline: SubjectHeadline | null,
): string | null {
  if (item.type !== 'vote') return null;
  return headline?.sentence ?? getVoteNote(item)?.summary ?? null;
}

export const NO_RECENT_ACTIVITY = `No votes, speeches, questions or bills in the last ${FREE_WINDOW_DAYS} days.`;
export const ACTIVITY_NOT_SAVED = 'Their activity is not saved on this device.';
