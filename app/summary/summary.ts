import { ACTIVITY_TYPES, type ActivityItem, type ActivityType } from '@/model/activity/activity';
import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import { includesDate, subtractRanges } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import { isUnrecordedVote } from '@/model/member/service';
import { getPlainText } from '@/model/text/markup';
import type { FeedGap, FeedResult } from '@/queries/feed/selectFeed';
import { findTopics, type Topic, type TopicSource } from './topics';

export const SUMMARY_DAY_COUNT = 30;

export type TypeCount = { type: ActivityType } & (
  | { coverage: 'none' }
  | { coverage: 'complete'; count: number }
  | { coverage: 'partial'; count: number; startDate: CalendarDate; endDate: CalendarDate }
);

export interface DayCount {
  date: CalendarDate;
  count: number;
}

export interface Summary {
  startDate: CalendarDate;
  counts: TypeCount[];
  /** Oldest first, one for each of the days. */
  days: DayCount[];
  topics: Topic[];
}

function countType(
  type: ActivityType,
  gaps: FeedGap[],
  items: ActivityItem[],
  firstDate: CalendarDate,
  today: CalendarDate,
): TypeCount {
  const [covered] = subtractRanges(
    { startDate: firstDate, endDate: today },
    gaps.filter((gap) => gap.type === type),
  );
  if (!covered) return { type, coverage: 'none' };
  const { startDate, endDate } = covered;
  const count = items.filter(
    (item) => item.type === type && includesDate(covered, item.date),
  ).length;
  return startDate === firstDate && endDate === today
    ? { type, coverage: 'complete', count }
    : { type, coverage: 'partial', count, startDate, endDate };
}

/** The member's own words. A question's opening names a department, not a subject. */
function getTopicSources(item: ActivityItem): TopicSource[] {
  if (item.type === 'speech')
    return [{ title: item.title, text: getPlainText(item.fullText ?? '') }];
  if (item.type !== 'question') return [];
  const text = item.excerpt.replace(
    /^To ask .*?(?=\b(what|whether|how|if|when|which|why|who|for what|pursuant|with reference)\b)/,
    '',
  );
  return [{ title: item.title, text }];
}

export function createSummary(
  feed: Pick<FeedResult, 'items' | 'gaps'>,
  member: Member,
  today: CalendarDate,
): Summary {
  const cutoffDate = addCalendarDays(today, -SUMMARY_DAY_COUNT);
  const startDate = addCalendarDays(cutoffDate, 1);
  const items = feed.items.filter((item) => !isUnrecordedVote(item));
  return {
    startDate,
    counts: ACTIVITY_TYPES.map((type) => countType(type, feed.gaps, items, startDate, today)),
    days: Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
      const date = addCalendarDays(startDate, index);
      return { date, count: items.filter((item) => item.date === date).length };
    }),
    topics: findTopics(items.flatMap(getTopicSources), member.constituencyName ?? ''),
  };
}
