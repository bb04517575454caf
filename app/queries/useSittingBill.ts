import type { BillStage } from '@/model/activity/bill';
import { getBillKey } from '@/model/activity/billTitle';
import type { CalendarDate } from '@/model/dates/calendarDate';
import {
  type BillSources,
  findBillOnDate,
  type NamedBill,
  selectCommonsSittings,
  type SittingBill,
} from '@/model/subject/sittingBill';
import { ACTIVITY_TTL_HOURS } from './lifetimes';
import type { DerivedResource, FetchSource, Resource } from './resource';
import { defineBillStages } from './useBillStages';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

const MATCH_TTL_HOURS = 30 * 24;

/** A match with a past sitting stays true. Parliament can still publish what a miss lacked. */
export function getJoinTtlHours(isMatch: boolean): number {
  return isMatch ? MATCH_TTL_HOURS : ACTIVITY_TTL_HOURS;
}

function defineNamedBills(billName: string, date: CalendarDate): Resource<NamedBill[]> {
  return {
    key: `namedBills/${getBillKey(billName)}`,
    ttlHours: (bills) => getJoinTtlHours(bills.some((bill) => bill.lastActiveDate >= date)),
    fetchData: (api, signal) => api.findBillsByName(billName, signal),
  };
}

function defineStagesOnDate(billId: number, date: CalendarDate): Resource<BillStage[]> {
  return {
    ...defineBillStages(billId),
    ttlHours: (stages) => getJoinTtlHours(selectCommonsSittings(stages, date).length > 0),
  };
}

/** Reuses the name search and the stages that were saved for any date, if they cover `date`. */
export function createBillSources(fetchSource: FetchSource, date: CalendarDate): BillSources {
  return {
    findBillsByName: (billName) => fetchSource(defineNamedBills(billName, date)),
    getBillStages: (billId) => fetchSource(defineStagesOnDate(billId, date)),
  };
}

export function defineSittingBill(
  billName: string,
  date: CalendarDate,
): DerivedResource<SittingBill | null> {
  return {
    key: `sittingBill/${getBillKey(billName)}/${date}`,
    ttlHours: (bill) => getJoinTtlHours(bill !== null),
    deriveData: (fetchSource) =>
      findBillOnDate(createBillSources(fetchSource, date), billName, date),
  };
}

/** Finds the one bill of this name that sat in the Commons on `date`. Null makes no request. */
export function useSittingBill(
  billName: string | null,
  date: CalendarDate,
  { isFetchEnabled = true }: ResourceOptions = {},
): ResourceState<SittingBill | null> {
  return useResource(defineSittingBill(billName ?? '', date), {
    isFetchEnabled: isFetchEnabled && billName !== null,
  });
}
