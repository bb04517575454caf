import type { House } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';

export interface SpeechRecord {
  id: number;
  memberId: number;
  house: House;
  date: CalendarDate;
  title: string;
  venue: string;
  /** Hansard markup, with line breaks between paragraphs. */
  text: string;
}
