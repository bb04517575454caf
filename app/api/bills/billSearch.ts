import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import type { Client } from '@/api/http/client';
import {
  createOptionalRowsSchema,
  optionalDate,
  optionalFlag,
  optionalText,
  requiredDate,
  requiredText,
} from '@/api/http/schemas';
import { getBillKey } from '@/model/activity/billTitle';
import { type CalendarDate, getLaterDate } from '@/model/dates/calendarDate';
import type { NamedBill } from '@/model/subject/sittingBill';
import { collapseWhitespace } from '@/model/text/whitespace';
import { fetchList } from './fetchList';

const billSchema = v.object({
  billId: v.number(),
  shortTitle: requiredText,
  formerShortTitle: optionalText,
  lastUpdate: requiredDate,
  isAct: optionalFlag,
  currentStage: v
    .object({ stageSittings: createOptionalRowsSchema(v.object({ date: optionalDate })) })
    .nullable()
    .optional(),
});

/** The two APIs differ in "[Lords]", "[HL]" and "(No. 2)", and the search requires every word. */
const NAME_MARKERS = /[[(](Lords?|HL)[\])]|\(?\bNo\.? ?\d+\)?|&|\bBills?\b/gi;

/** The search is loose, so the device keeps the rows that have the whole name. */
export async function findBillsByName(client: Client, billName: string): Promise<NamedBill[]> {
  const bills = await fetchList(client, '/api/v1/Bills', billSchema, {
    SearchTerm: collapseWhitespace(`${billName.replace(NAME_MARKERS, ' ')} Bill`),
  });
  const billKey = getBillKey(billName);
  return removeDuplicates(bills, (bill) => bill.billId)
    .filter(({ shortTitle, formerShortTitle }) =>
      [shortTitle, formerShortTitle].some((title) => title && getBillKey(title) === billKey),
    )
    .map((bill) => ({
      billId: bill.billId,
      title: bill.shortTitle,
      lastActiveDate: getLastActiveDate(bill),
    }));
}

// A record can be edited years after Royal Assent, and a sitting can be later than the last edit.
function getLastActiveDate(bill: v.Infer<typeof billSchema>): CalendarDate {
  const sittingDates = (bill.currentStage?.stageSittings ?? []).flatMap(({ date }) => date ?? []);
  const [assentDate] = bill.isAct ? sittingDates : [];
  return assentDate ?? sittingDates.reduce(getLaterDate, bill.lastUpdate);
}
