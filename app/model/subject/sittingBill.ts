import type { BillStage } from '@/model/activity/bill';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { getSoleElement } from './soleElement';

/** A bill or Act that has the name searched for. */
export interface NamedBill {
  billId: number;
  title: string;
  /** No stage of the bill sat after this date. */
  lastActiveDate: CalendarDate;
}

/** A bill with the Commons stages that sat on one date. */
export interface SittingBill {
  billId: number;
  title: string;
  stages: Pick<BillStage, 'id' | 'name'>[];
}

export interface BillSources {
  findBillsByName(billName: string): Promise<NamedBill[]>;
  getBillStages(billId: number): Promise<BillStage[]>;
}

/** The requests that one host takes at once. "Finance Bill" names dozens of bills. */
const MAX_CANDIDATE_COUNT = 4;

/** Returns the one bill named `billName` that sat in the Commons on `date`, or null. */
export async function findBillOnDate(
  sources: BillSources,
  billName: string,
  date: CalendarDate,
): Promise<SittingBill | null> {
  // A bill that sat on `date` is among the first of its name to end after it.
  const candidates = (await sources.findBillsByName(billName))
    .filter(({ lastActiveDate }) => lastActiveDate >= date)
    .sort((first, second) => Date.parse(first.lastActiveDate) - Date.parse(second.lastActiveDate))
    .slice(0, MAX_CANDIDATE_COUNT);
  const bills = await Promise.all(
    candidates.map(async ({ billId, title }) => {
      const stages = selectCommonsSittings(await sources.getBillStages(billId), date);
      return { billId, title, stages: stages.map(({ id, name }) => ({ id, name })) };
    }),
  );
  return getSoleElement(bills.filter(({ stages }) => stages.length > 0));
}

export function selectCommonsSittings(stages: BillStage[], date: CalendarDate): BillStage[] {
  return stages.filter(
    ({ house, sittingDates }) => house === 'Commons' && sittingDates.includes(date),
  );
}
