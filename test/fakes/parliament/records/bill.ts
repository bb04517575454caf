import type { House } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';

export interface BillStageRecord {
  name: string;
  house: House | 'Unassigned';
  sittingDates: CalendarDate[];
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
