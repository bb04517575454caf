import { BILL_TYPES } from '../billTypes';
import { getTextHash } from '../hash';
import type { BillRecord } from '../records/bill';
import { AMENDMENT_ROUTES } from './billsAmendments';
import { createListResponse, getStageId, toSponsorJson } from './billsJson';
import {
  compareNewestFirst,
  compareText,
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  getParameter,
  type JsonObject,
  matchesParameter,
  type Route,
  type RouteRequest,
  toTimestamp,
} from './route';
import { splitWords } from './textSearch';

const SESSION_ID = 900;

function toStagesJson(bill: BillRecord): JsonObject[] {
  return bill.stages.map(({ name, house, sittingDates }, index) => {
    const id = getStageId(bill, index);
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

/** The search is loose: a row needs each word, in its title or long title, in any order. */
function matchesSearchTerm(bill: BillRecord, searchTerm: string | null): boolean {
  const words = splitWords(`${bill.title} ${bill.longTitle ?? ''}`);
  return splitWords(searchTerm ?? '').every((word) => words.includes(word));
}

function listBills({ dataset, query }: RouteRequest): FakeResponse {
  const memberId = getParameter(query, 'MemberId');
  const isNewestFirst = getParameter(query, 'SortOrder') === 'DateUpdatedDescending';
  const bills = dataset.bills
    .filter((bill) => matchesParameter(memberId, bill.memberId))
    .filter((bill) => matchesSearchTerm(bill, getParameter(query, 'SearchTerm')))
    .sort(
      isNewestFirst
        ? compareNewestFirst
        : (first, second) => compareText(first.title, second.title),
    );
  return createListResponse(query, bills.map(toListRowJson));
}

function createDetailResponse(bill: BillRecord, { dataset }: RouteRequest): FakeResponse {
  return createJsonResponse({
    longTitle: bill.longTitle,
    summary: null,
    sponsors: [{ member: toSponsorJson(dataset, bill.memberId), organisation: null, sortOrder: 1 }],
    promoters: [],
    ...toListRowJson(bill),
  });
}

function createBillHandler(
  createResponse: (bill: BillRecord, request: RouteRequest) => FakeResponse,
): Route['handle'] {
  return (request) => {
    const bill = request.dataset.bills.find(({ id }) => id === request.id);
    return bill ? createResponse(bill, request) : createNotFoundResponse(request.id);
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
    handle: createBillHandler((bill, { query }) => createListResponse(query, toStagesJson(bill))),
  },
  ...AMENDMENT_ROUTES,
  { path: /^\/api\/v1\/BillTypes$/, handle: listBillTypes },
];
