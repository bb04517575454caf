import type { CalendarDate } from '@/model/dates/calendarDate';
import type { House, MemberVote, QuestionState } from './activity';

export interface Voter {
  memberId: number;
  displayName: string;
  /** Party and seat on the day of the division. */
  party: string | null;
  partyColor: string | null;
  constituencyName: string | null;
  thumbnailUrl: string | null;
  vote: MemberVote;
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

export interface BillDetail {
  longTitle: string | null;
}

export interface BillType {
  id: number;
  name: string;
}

export interface BillStage {
  id: number;
  name: string;
  house: House | null;
  /** Oldest first. Can be empty or hold future dates. */
  sittingDates: CalendarDate[];
}
