import type { CalendarDate } from '@/model/dates/calendarDate';
import type { ActivityType } from './activity';

/** Identifies one figure of the Summary, and so the items that it counts. */
export type SummarySelection =
  | { kind: 'type'; type: ActivityType }
  | { kind: 'day'; date: CalendarDate }
  | { kind: 'topic'; term: string }
  | { kind: 'bill' | 'debate'; key: string; title: string };
