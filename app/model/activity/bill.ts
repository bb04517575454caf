import type { CalendarDate } from '@/model/dates/calendarDate';
import type { ActivityFields } from './activityFields';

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
