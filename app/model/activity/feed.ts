import {
  BEFORE_ALL_DATES,
  type CalendarDate,
  getLaterDate,
  getMonth,
} from '@/model/dates/calendarDate';
import type { ActivityItem, ActivityType } from './activity';

/** What one source has loaded: every item dated after `nextDate`, up to `endDate`. */
export interface SourceCoverage {
  /** Null when nothing older exists. */
  nextDate: CalendarDate | null;
  endDate: CalendarDate;
  /** When the newest page was fetched. */
  fetchedAt: number;
}

export interface SourceData {
  type: ActivityType;
  /** Newest first. */
  items: ActivityItem[];
  /** Null until the newest page has loaded. */
  coverage: SourceCoverage | null;
}

export interface MonthHeading {
  type: 'month';
  id: string;
  date: CalendarDate;
}

/** Returns the date after which no loaded source has a gap. */
export function getGapFreeCutoff(sources: SourceData[]): CalendarDate {
  return sources
    .map(({ coverage }) => coverage?.nextDate ?? BEFORE_ALL_DATES)
    .reduce(getLaterDate, BEFORE_ALL_DATES);
}

/** Merges the items dated after `cutoffDate`, newest first. Ties keep the order of `sources`. */
export function mergeSources(sources: SourceData[], cutoffDate: CalendarDate): ActivityItem[] {
  return sources
    .flatMap(({ items }) => items.filter((item) => item.date > cutoffDate))
    .sort((first, second) => Number(first.date < second.date) - Number(first.date > second.date));
}

export function insertMonthHeadings(items: ActivityItem[]): (ActivityItem | MonthHeading)[] {
  const rows: (ActivityItem | MonthHeading)[] = [];
  let currentMonth = '';
  for (const item of items) {
    const month = getMonth(item.date);
    if (month !== currentMonth) rows.push({ type: 'month', id: month, date: item.date });
    currentMonth = month;
    rows.push(item);
  }
  return rows;
}

export function getOldestFetchTime(sources: SourceData[]): number | null {
  const fetchTimes = sources.flatMap(({ coverage }) => (coverage ? [coverage.fetchedAt] : []));
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
}
