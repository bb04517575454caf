import type { House } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';

/** A text item of a debate. With neither `memberId` nor `attributedTo`, it has no speaker. */
export interface DebateItemRecord {
  /** Hansard markup, with line breaks between paragraphs. */
  text: string;
  /** Hansard's `HRSTag`. Defaults to `hs_Para`. */
  tag?: string;
  /** `HH:mm`. Adds a timestamp item before this one. */
  time?: string;
  memberId?: number;
  /** Defaults to the member's name, with their post or their seat and party on first mention. */
  attributedTo?: string;
}

export interface SpeechRecord {
  id: number;
  memberId: number;
  house: House;
  date: CalendarDate;
  title: string;
  venue: string;
  /** Hansard markup, with line breaks between paragraphs. */
  text: string;
  /** What the debate holds around the speech. The contribution search does not list these. */
  itemsBefore?: DebateItemRecord[];
  itemsAfter?: DebateItemRecord[];
}
