import type { CalendarDate } from '@/model/dates/calendarDate';
import type { BillItem } from './bill';
import type { QuestionItem } from './question';
import type { SpeechItem } from './speech';
import type { VoteItem } from './vote';

export const ACTIVITY_TYPES = ['vote', 'speech', 'question', 'bill'] as const;

export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export type ActivityItem = VoteItem | SpeechItem | QuestionItem | BillItem;

/** Every item of one source from `startDate` to `endDate` inclusive, newest first. */
export interface ActivityPage {
  items: ActivityItem[];
  /** Null when the source holds nothing older. */
  startDate: CalendarDate | null;
  endDate: CalendarDate;
}

/** Builds a table with one value for each type. A type that is missing here fails the type check. */
export function mapActivityTypes<Value>(
  getValue: (type: ActivityType) => Value,
): Record<ActivityType, Value> {
  return {
    vote: getValue('vote'),
    speech: getValue('speech'),
    question: getValue('question'),
    bill: getValue('bill'),
  };
}
