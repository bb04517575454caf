import type { CalendarDate } from '@/model/dates/calendarDate';

export const ACTIVITY_TYPES = ['vote', 'speech', 'question', 'bill'] as const;

export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export type DivisionOutcome = 'passed' | 'failed' | 'none';

export type MemberVote = 'aye' | 'no' | 'ayeTeller' | 'noTeller' | 'both' | 'notRecorded';

export type QuestionState = 'awaiting' | 'holding' | 'answered' | 'corrected' | 'withdrawn';

interface ActivityFields {
  /** Unique across types, for example `vote-2071`. */
  id: string;
  memberId: number;
  date: CalendarDate;
  title: string;
  sourceUrl: string;
}

export interface VoteItem extends ActivityFields {
  type: 'vote';
  divisionId: number;
  divisionNumber: number | null;
  ayeCount: number;
  noCount: number;
  outcome: DivisionOutcome;
  memberVote: MemberVote;
  /** The source's `FriendlyDescription`. */
  description: string | null;
}

export interface SpeechItem extends ActivityFields {
  type: 'speech';
  /** For example "Westminster Hall". */
  venue: string | null;
  excerpt: string;
  /** Hansard markup, for `parseMarkup`. */
  fullText: string | null;
}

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
  /** The minister's words only. */
  answerExcerpt: string | null;
}

/** Dated by the record's last update. */
export interface BillItem extends ActivityFields {
  type: 'bill';
  billId: number;
  billTypeId: number | null;
  /** `unfinished` covers bills that are proceeding and bills that lapsed: the source has no flag for either. */
  status: 'act' | 'defeated' | 'withdrawn' | 'unfinished';
  stageName: string | null;
  stageHouse: House | null;
}

export type House = 'Commons' | 'Lords';

export type ActivityItem = VoteItem | SpeechItem | QuestionItem | BillItem;

/** Every item of one source from `startDate` to `endDate` inclusive, newest first. */
export interface ActivityPage {
  items: ActivityItem[];
  /** Null when the source holds nothing older. */
  startDate: CalendarDate | null;
  endDate: CalendarDate;
}
