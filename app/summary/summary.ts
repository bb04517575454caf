import {
  ACTIVITY_TYPES,
  type ActivityItem,
  type ActivityType,
  mapActivityTypes,
} from '@/model/activity/activity';
import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { type DateRange, getLastDays } from '@/model/dates/dateRange';
import { groupBy } from '@/model/groupBy';
import type { Member } from '@/model/member/member';
import { isUnrecordedVote } from '@/model/member/service';
import type { FeedResult } from '@/queries/feed/selectFeed';
import { type Coverage, coversDate, getCoverage } from './coverage';
import { groupSpeechesByDebate, groupVotesByBill, type ItemGroup } from './itemGroups';
import { findTopics, type Topic } from './topics/topics';

export const SUMMARY_DAY_COUNT = 30;

export type SavedActivity = Pick<FeedResult, 'items' | 'gaps'>;

export interface CountedItems {
  coverage: Record<ActivityType, Coverage>;
  /** Newest first. */
  items: ActivityItem[];
}

export interface DayCount {
  date: CalendarDate;
  counts: Record<ActivityType, number>;
  totalCount: number;
  /** False when a source is not loaded for this day. */
  isComplete: boolean;
}

export interface Summary {
  coverage: Record<ActivityType, Coverage>;
  counts: Record<ActivityType, number>;
  /** Oldest first, one for each of the days. */
  days: DayCount[];
  topics: Topic[];
  bills: ItemGroup[];
  debates: ItemGroup[];
}

/** Leaves out "No vote recorded", and the items of dates that a figure does not claim to cover. */
export function selectCountedItems(
  { items, gaps }: SavedActivity,
  member: Member,
  range: DateRange,
): CountedItems {
  const coverage = mapActivityTypes((type) => getCoverage(type, gaps, range, member));
  return {
    coverage,
    items: items.filter(
      (item) => !isUnrecordedVote(item) && coversDate(coverage[item.type], item.date),
    ),
  };
}

export function countByType(items: ActivityItem[]): Record<ActivityType, number> {
  return mapActivityTypes((type) => items.filter((item) => item.type === type).length);
}

function countDays({ items, coverage }: CountedItems, startDate: CalendarDate): DayCount[] {
  const itemsByDate = groupBy(items, ({ date }) => date);
  return Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(startDate, index);
    const dayItems = itemsByDate.get(date) ?? [];
    return {
      date,
      counts: countByType(dayItems),
      totalCount: dayItems.length,
      isComplete: ACTIVITY_TYPES.every((type) => coversDate(coverage[type], date)),
    };
  });
}

export function createSummary(
  activity: SavedActivity,
  member: Member,
  today: CalendarDate,
): Summary {
  const range = getLastDays(SUMMARY_DAY_COUNT, today);
  const { items, coverage } = selectCountedItems(activity, member, range);
  return {
    coverage,
    counts: countByType(items),
    days: countDays({ items, coverage }, range.startDate),
    topics: findTopics(items, member.constituencyName),
    bills: groupVotesByBill(items),
    debates: groupSpeechesByDebate(items),
  };
}
