import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import { mergeSources, type SourceData } from '@/model/activity/feed';
import {
  addCalendarDays,
  type CalendarDate,
  getEarlierDate,
  getLaterDate,
} from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { isUnrecordedVote } from '@/model/member/service';
import { getPlainText } from '@/model/text/markup';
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
  { type, coverage }: SourceData,
  items: ActivityItem[],
  firstDate: CalendarDate,
  today: CalendarDate,
): TypeCount {
  if (!coverage) return { type, coverage: 'none' };
  const { nextDate } = coverage;
  const startDate = nextDate ? getLaterDate(addCalendarDays(nextDate, 1), firstDate) : firstDate;
  const endDate = getEarlierDate(coverage.endDate, today);
  if (endDate < startDate) return { type, coverage: 'none' };

  const count = items.filter((item) => item.type === type).length;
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

export function createSummary(sources: SourceData[], member: Member, today: CalendarDate): Summary {
  const cutoffDate = addCalendarDays(today, -SUMMARY_DAY_COUNT);
  const startDate = addCalendarDays(cutoffDate, 1);
  const items = mergeSources(sources, cutoffDate).filter((item) => !isUnrecordedVote(item));
  return {
    startDate,
    counts: sources.map((source) => countType(source, items, startDate, today)),
    days: Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
      const date = addCalendarDays(startDate, index);
      return { date, count: items.filter((item) => item.date === date).length };
    }),
    topics: findTopics(items.flatMap(getTopicSources), member.constituencyName ?? ''),
  };
}
