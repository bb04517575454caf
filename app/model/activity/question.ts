import type { CalendarDate } from '@/model/dates/calendarDate';
import type { ActivityFields } from './activityFields';

/** `prorogued` and `dissolved` mean that the question lapsed without an answer. */
export type QuestionState =
  'awaiting' | 'holding' | 'answered' | 'prorogued' | 'dissolved' | 'corrected' | 'withdrawn';

/** Dated by the day it was tabled. */
export interface QuestionItem extends ActivityFields {
  type: 'question';
  questionId: number;
  uin: string | null;
  state: QuestionState;
  department: string | null;
  /** The member's words only. */
  excerpt: string;
  answerDate: CalendarDate | null;
  /** The minister's words only. Also null for an answer that starts with a table. */
  answerExcerpt: string | null;
}

export interface Attachment {
  title: string;
  url: string;
  fileType: string | null;
  sizeBytes: number | null;
}

export interface Answer {
  /** The author of `fullText`: the correcting minister when the answer was corrected. */
  ministerName: string | null;
  date: CalendarDate | null;
  correctedDate: CalendarDate | null;
  /** HTML, for `parseMarkup`. */
  fullText: string;
  attachments: Attachment[];
}

export interface QuestionDetail {
  state: QuestionState;
  department: string | null;
  /** Markup, for `parseMarkup`. */
  questionText: string | null;
  hasDeclaredInterest: boolean;
  answer: Answer | null;
}
