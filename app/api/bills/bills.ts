import * as v from '@badrap/valita';

import type { ActivityPageRequest } from '@/api/activityApi';
import { removeDuplicates, sortDescending } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  createOptionalRowsSchema,
  getDatePart,
  optionalDate,
  optionalFlag,
  optionalNumber,
  optionalText,
  requiredText,
  timestamp,
} from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import { createPage, getPageRange } from '@/api/pageRange';
import type { ActivityPage } from '@/model/activity/activity';
import type { BillDetail, BillItem, BillStage, BillSummary, BillType } from '@/model/activity/bill';
import { getBillUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';
import { fetchList } from './fetchList';

// Royal Assent has the house "Unassigned".
const houseSchema = optionalText.map((house) =>
  house === 'Commons' || house === 'Lords' ? house : null,
);

const sittingDatesSchema = createOptionalRowsSchema(v.object({ date: optionalDate })).map(
  (sittings) => [...new Set(sittings.flatMap(({ date }) => date ?? []))].sort(),
);

const billSchema = v.object({
  billId: v.number(),
  shortTitle: optionalTitle,
  lastUpdate: timestamp,
  billTypeId: optionalNumber,
  isAct: optionalFlag,
  isDefeated: optionalFlag,
  billWithdrawn: optionalDate,
  currentStage: v
    .object({ description: optionalText, house: houseSchema, stageSittings: sittingDatesSchema })
    .nullable()
    .optional(),
});

const sponsorSchema = v.object({
  member: v.object({ memberId: optionalNumber, name: optionalText }).nullable().optional(),
  organisation: v.object({ name: optionalTitle }).nullable().optional(),
});

const billDetailSchema = v.object({
  ...billSchema.shape,
  longTitle: optionalTitle,
  formerShortTitle: optionalTitle,
  sponsors: createOptionalRowsSchema(sponsorSchema),
});

const stageSchema = v.object({
  id: v.number(),
  description: optionalText,
  house: houseSchema,
  sortOrder: optionalNumber,
  stageSittings: sittingDatesSchema,
});

const billTypeSchema = v.object({ id: v.number(), name: requiredText });

type Bill = v.Infer<typeof billSchema>;

/** The source has no date filter, so one page holds all of the member's bills. */
export async function getBillPage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  const { id: memberId, peerSince } = request.member;
  const bills = await fetchList(client, '/api/v1/Bills', billSchema, {
    MemberId: memberId,
    SortOrder: 'DateUpdatedDescending',
  });
  const items = sortDescending(bills, (bill) => [bill.lastUpdate, bill.billId])
    .map((bill) => toBillItem(memberId, bill))
    .filter((item) => peerSince === null || item.date < peerSince);
  return createPage(getPageRange(request), items, null);
}

export async function getBillDetail(client: Client, billId: number): Promise<BillDetail> {
  const path = `/api/v1/Bills/${billId}`;
  const bill = await client.fetchJson({ host: HOSTS.bills, path, schema: billDetailSchema });
  return {
    longTitle: bill.longTitle,
    formerTitle: bill.formerShortTitle,
    summary: toBillSummary(bill),
    sponsors: bill.sponsors.map(({ member, organisation }) => ({
      memberId: member?.memberId ?? null,
      name: member?.name ?? null,
      organisation: organisation?.name ?? null,
    })),
  };
}

export async function getBillStages(client: Client, billId: number): Promise<BillStage[]> {
  const stages = await fetchList(client, `/api/v1/Bills/${billId}/Stages`, stageSchema);
  return removeDuplicates(stages, (stage) => stage.id)
    .sort((first, second) => (first.sortOrder ?? 0) - (second.sortOrder ?? 0))
    .map((stage) => ({
      id: stage.id,
      name: stage.description ?? NOT_RECORDED,
      house: stage.house,
      sittingDates: stage.stageSittings,
    }));
}

export function getBillTypes(client: Client): Promise<BillType[]> {
  return fetchList(client, '/api/v1/BillTypes', billTypeSchema);
}

function toBillItem(memberId: number, bill: Bill): BillItem {
  return {
    type: 'bill',
    id: `bill-${bill.billId}`,
    memberId,
    sourceUrl: getBillUrl(bill.billId),
    billId: bill.billId,
    ...toBillSummary(bill),
  };
}

function toBillSummary(bill: Bill): BillSummary {
  return {
    title: bill.shortTitle ?? NOT_RECORDED,
    date: getDatePart(bill.lastUpdate),
    billTypeId: bill.billTypeId,
    status: getBillStatus(bill),
    stageName: bill.currentStage?.description ?? null,
    stageHouse: bill.currentStage?.house ?? null,
    stageDates: bill.currentStage?.stageSittings ?? [],
  };
}

function getBillStatus(bill: Bill): BillItem['status'] {
  if (bill.isAct) return 'act';
  if (bill.isDefeated) return 'defeated';
  return bill.billWithdrawn === null ? 'unfinished' : 'withdrawn';
}
