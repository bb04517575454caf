import type { House } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';

export interface AmendmentRecord {
  /** `NC4`, `NS1` or `12`. */
  marshalledNumber: string;
  /** A new clause or new schedule has one. */
  heading?: string;
  /** A line can start with its number or letter: "(1) …", "(a) …". */
  lines: string[];
  explanatoryText?: string;
  sponsorId: number;
}

export interface BillStageRecord {
  name: string;
  house: House | 'Unassigned';
  sittingDates: CalendarDate[];
  amendments?: AmendmentRecord[];
}

export interface BillRecord {
  id: number;
  memberId: number;
  /** The day of the last update. */
  date: CalendarDate;
  title: string;
  longTitle: string | null;
  typeId: number;
  isAct: boolean;
  isDefeated: boolean;
  withdrawnDate: CalendarDate | null;
  /** In procedural order. The last is the current stage. */
  stages: BillStageRecord[];
}
