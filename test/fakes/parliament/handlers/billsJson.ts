import type { Dataset } from '../dataset';
import { getLatestMembership, getMemberRecord } from '../membership';
import type { BillRecord } from '../records/bill';
import { createJsonResponse, type FakeResponse, getPageRange, type JsonObject } from './route';

export function createListResponse(query: URLSearchParams, rows: JsonObject[]): FakeResponse {
  const { skip, take } = getPageRange(query, { defaultTake: 30 });
  return createJsonResponse({
    items: rows.slice(skip, skip + take),
    totalResults: rows.length,
    itemsPerPage: take,
  });
}

export function getStageId(bill: BillRecord, stageIndex: number): number {
  return bill.id * 100 + stageIndex;
}

export function toSponsorJson(dataset: Dataset, memberId: number): JsonObject {
  const member = getMemberRecord(dataset, memberId);
  const { seat } = getLatestMembership(member);
  return {
    memberId,
    name: member.displayName,
    party: member.party?.name ?? null,
    partyColour: member.party?.color ?? null,
    house: seat ? 'Commons' : 'Lords',
    memberFrom: seat?.name ?? 'Life peer',
  };
}
