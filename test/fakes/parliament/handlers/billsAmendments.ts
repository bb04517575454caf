import type { Dataset } from '../dataset';
import type { AmendmentRecord } from '../records/bill';
import { createListResponse, getStageId, toSponsorJson } from './billsJson';
import {
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  getParameter,
  type JsonObject,
  type Route,
  type RouteRequest,
} from './route';
import { includesText } from './textSearch';

interface TabledAmendment {
  record: AmendmentRecord;
  billId: number;
  billStageId: number;
  amendmentId: number;
}

function listTabledAmendments({ bills }: Dataset): TabledAmendment[] {
  return bills.flatMap((bill) =>
    bill.stages.flatMap(({ amendments = [] }, stageIndex) => {
      const billStageId = getStageId(bill, stageIndex);
      return amendments.map((record, index) => ({
        record,
        billId: bill.id,
        billStageId,
        amendmentId: billStageId * 100 + index,
      }));
    }),
  );
}

function toLineJson(line: string, defaultIndentation: number): JsonObject {
  const [, marker = null, text = line] = /^(\(\w+\)) (.*)$/.exec(line) ?? [];
  const markerIndentation = /\d/.test(marker ?? '') ? 1 : 2;
  return {
    text,
    indentation: marker ? markerIndentation : defaultIndentation,
    hangingIndentation: marker,
    isImage: false,
  };
}

function toLinesJson({ marshalledNumber, heading, lines }: AmendmentRecord): JsonObject[] {
  if (!heading) return lines.map((line) => toLineJson(line, 0));
  const partName = marshalledNumber.startsWith('NS') ? 'Schedule' : 'Clause';
  return [
    toLineJson(`To move the following ${partName}—`, 0),
    ...[`<b>“${heading}</b>`, ...lines].map((line) => toLineJson(line, 1)),
  ];
}

function toSharedJson(dataset: Dataset, { record, ...ids }: TabledAmendment): JsonObject {
  return {
    ...ids,
    id: 0,
    amendmentType: record.heading ? 'AddClauseOrSchedule' : 'EditBillBody',
    marshalledListText: record.marshalledNumber,
    decision: 'NoDecision',
    sponsors: [{ ...toSponsorJson(dataset, record.sponsorId), isLead: true, sortOrder: 1 }],
  };
}

/** The filter matches a part of the number, so "1" also returns "NC12". */
function listAmendments({ dataset, query, id }: RouteRequest): FakeResponse {
  const number = getParameter(query, 'AmendmentNumber');
  const rows = listTabledAmendments(dataset)
    .filter(({ billStageId }) => billStageId === id)
    .filter(({ record }) => includesText(record.marshalledNumber, number))
    .map((amendment) => ({
      ...toSharedJson(dataset, amendment),
      summaryText: toLinesJson(amendment.record)
        .slice(0, 2)
        .map(({ text }) => text),
    }));
  return createListResponse(query, rows);
}

function getAmendmentDetail({ dataset, id }: RouteRequest): FakeResponse {
  const amendment = listTabledAmendments(dataset).find(({ amendmentId }) => amendmentId === id);
  if (!amendment) return createNotFoundResponse(id);
  const { explanatoryText } = amendment.record;
  return createJsonResponse({
    ...toSharedJson(dataset, amendment),
    amendmentLines: toLinesJson(amendment.record),
    explanatoryText: explanatoryText ? `<p>${explanatoryText}</p>` : null,
  });
}

export const AMENDMENT_ROUTES: Route[] = [
  { path: /^\/api\/v1\/Bills\/\d+\/Stages\/(\d+)\/Amendments$/, handle: listAmendments },
  { path: /^\/api\/v1\/Bills\/\d+\/Stages\/\d+\/Amendments\/(\d+)$/, handle: getAmendmentDetail },
];
