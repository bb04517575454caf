import type { House } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';

export interface AttachmentRecord {
  title: string;
  url: string;
  fileType: string;
  fileSizeBytes: number;
}

export interface AnswerRecord {
  ministerId: number;
  date: CalendarDate;
  html: string;
  isHolding?: boolean;
  /** When present, `html` is the corrected text. */
  correction?: { ministerId: number; date: CalendarDate; originalHtml: string };
  attachments?: AttachmentRecord[];
}

export interface QuestionRecord {
  id: number;
  uin: string;
  memberId: number;
  house: House;
  /** The day on which the question was tabled. */
  date: CalendarDate;
  heading: string | null;
  department: string;
  text: string;
  hasDeclaredInterest: boolean;
  isWithdrawn: boolean;
  answer: AnswerRecord | null;
}
