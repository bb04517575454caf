import { BILL_TYPES } from '../billTypes';
import { getTextHash } from '../hash';
import type { BillRecord } from '../records/bill';
import {
  compareNewestFirst,
  compareText,
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  getPageRange,
  getParameter,
  type JsonObject,
  matchesParameter,
  type Route,
  type RouteRequest,
  toTimestamp,
} from './route';

const SESSION_ID = 900;

function createListResponse(query: URLSearchParams, rows: JsonObject[]): FakeResponse {
  const { skip, take } = getPageRange(query, { defaultTake: 30 });
  return createJsonResponse({
    items: rows.slice(skip, skip + take),
    totalResults: rows.length,
    itemsPerPage: take,
  });
}

function toStagesJson(bill: BillRecord): JsonObject[] {
  return bill.stages.map(({ name, house, sittingDates }, index) => {
    const id = bill.id * 100 + index;
    const stageId = getTextHash(house + name) % 1000;
    return {
      id,
      stageId,
      sessionId: SESSION_ID,
      description: name,
      abbreviation: name.replace(/(\w)\w*\s*/g, '$1').toUpperCase(),
      house,
      stageSittings: sittingDates.map((date, sittingIndex) => ({
        id: id * 10 + sittingIndex,
        stageId,
        billStageId: id,
        billId: bill.id,
        date: toTimestamp(date),
      })),
      sortOrder: index + 1,
    };
  });
}

function toListRowJson(bill: BillRecord): JsonObject {
  return {
    billId: bill.id,
    shortTitle: bill.title,
    formerShortTitle: null,
    currentHouse: bill.stages.at(-1)?.house ?? 'Unassigned',
    originatingHouse: bill.stages[0]?.house ?? 'Commons',
    lastUpdate: toTimestamp(bill.date, '16:45'),
    billWithdrawn: toTimestamp(bill.withdrawnDate),
    isDefeated: bill.isDefeated,
    billTypeId: bill.typeId,
    introducedSessionId: SESSION_ID,
    includedSessionIds: [SESSION_ID],
    isAct: bill.isAct,
    currentStage: toStagesJson(bill).at(-1) ?? null,
  };
}

function listBills({ dataset, query }: RouteRequest): FakeResponse {
  const memberId = getParameter(query, 'MemberId');
  const isNewestFirst = getParameter(query, 'SortOrder') === 'DateUpdatedDescending';
  const bills = dataset.bills
    .filter((bill) => matchesParameter(memberId, bill.memberId))
    .sort(
      isNewestFirst
        ? compareNewestFirst
        : (first, second) => compareText(first.title, second.title),
    );
  return createListResponse(query, bills.map(toListRowJson));
}

function createDetailResponse(bill: BillRecord): FakeResponse {
  return createJsonResponse({
    longTitle: bill.longTitle,
    summary: null,
    sponsors: [{ member: { memberId: bill.memberId }, organisation: null, sortOrder: 1 }],
    promoters: [],
    ...toListRowJson(bill),
  });
}

function createBillHandler(
  createResponse: (bill: BillRecord, query: URLSearchParams) => FakeResponse,
): Route['handle'] {
  return ({ dataset, query, id }) => {
    const bill = dataset.bills.find((candidate) => candidate.id === id);
    return bill ? createResponse(bill, query) : createNotFoundResponse(id);
  };
}

function listBillTypes({ query }: RouteRequest): FakeResponse {
  return createListResponse(
    query,
    Object.values(BILL_TYPES).map((type) => ({ ...type, category: 'Public', description: '' })),
  );
}

export const BILLS_ROUTES: Route[] = [
  { path: /^\/api\/v1\/Bills$/, handle: listBills },
  { path: /^\/api\/v1\/Bills\/(\d+)$/, handle: createBillHandler(createDetailResponse) },
  {
    path: /^\/api\/v1\/Bills\/(\d+)\/Stages$/,
    handle: createBillHandler((bill, query) => createListResponse(query, toStagesJson(bill))),
  },
  { path: /^\/api\/v1\/BillTypes$/, handle: listBillTypes },
];
