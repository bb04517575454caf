import { addCalendarDays, type CalendarDate, getLaterDate } from '@/model/dates/calendarDate';
import type { ActivityItem, ActivityType } from './activity';
import type { SourceData } from './feed';

// Parliament publishes some items days after their date, so a visit remembers recent items, not a time.
const REMEMBERED_DAY_COUNT = 14;

interface SeenItems {
  /** `keys` lists every item that was dated after this. */
  cutoffDate: CalendarDate;
  keys: string[];
}

/** What a profile showed when it was last open. */
export type Visit = Partial<Record<ActivityType, SeenItems>>;

function getSeenKey(item: ActivityItem): string {
  // Hansard replaces a day's speech ids overnight, and a bill keeps its id when it is updated.
  return `${item.date} ${item.type === 'speech' ? item.title : item.id}`;
}

export function createVisit(sources: SourceData[]): Visit {
  const visit: Visit = {};
  for (const { type, items, coverage } of sources) {
    if (!coverage) continue;
    const rememberedDate = addCalendarDays(coverage.endDate, -REMEMBERED_DAY_COUNT);
    const cutoffDate = getLaterDate(rememberedDate, coverage.nextDate ?? rememberedDate);
    const keys = items.filter((item) => item.date > cutoffDate).map(getSeenKey);
    visit[type] = { cutoffDate, keys: [...new Set(keys)] };
  }
  return visit;
}

export function isNewSinceVisit(item: ActivityItem, visit: Visit | undefined): boolean {
  const seen = visit?.[item.type];
  return seen !== undefined && item.date > seen.cutoffDate && !seen.keys.includes(getSeenKey(item));
}
