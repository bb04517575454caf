import type { CalendarDate } from '@/model/dates/calendarDate';

export interface ActivityFields {
  /** Unique across types, for example `vote-2071`. */
  id: string;
  memberId: number;
  date: CalendarDate;
  title: string;
  sourceUrl: string;
}
