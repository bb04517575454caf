import type { CalendarDate } from '@/model/dates/calendarDate';
import type { ActivityFields } from './activityFields';

export interface BillSummary {
  title: string;
  /** The day of the record's last update. */
  date: CalendarDate;
  billTypeId: number | null;
  /** `unfinished` covers bills that are proceeding and bills that lapsed: the source has no flag for either. */
  status: 'act' | 'defeated' | 'withdrawn' | 'unfinished';
  stageName: string | null;
  stageHouse: House | null;
  /** The sittings of that stage, oldest first. Null in a copy saved in storage format 1. */
  stageDates: CalendarDate[] | null;
}

export interface BillItem extends ActivityFields, BillSummary {
  type: 'bill';
  billId: number;
}

export type House = 'Commons' | 'Lords';

export interface BillSponsor {
  memberId: number | null;
  name: string | null;
  organisation: string | null;
}

/** A copy saved in storage format 1 has only the long title. */
export interface BillDetail {
  longTitle: string | null;
  /** The short title before the bill was renamed. */
  formerTitle?: string | null;
  summary?: BillSummary;
  sponsors?: BillSponsor[];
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
