import type { DivisionRecord } from '../records/division';
import { getDivisionDebate } from './divisionProceedings';
import { createDateFilter, createDebateId, createGuid, PAGE_OPTIONS } from './hansardRoute';
import {
  compareNewestFirst,
  createJsonResponse,
  type FakeResponse,
  getPage,
  type JsonObject,
  type Route,
  type RouteRequest,
  toTimestamp,
} from './route';

function toDivisionJson(division: DivisionRecord): JsonObject {
  const debate = getDivisionDebate(division);
  const externalId = createGuid(division.id, 2);
  return {
    Id: division.id,
    Time: division.isDeferred ? null : '19:00:00',
    Date: toTimestamp(division.date),
    DivisionHasTime: !division.isDeferred,
    ExternalId: externalId,
    AyesCount: division.ayeCount,
    NoesCount: division.noCount,
    House: 'Commons',
    DebateSection: debate?.title ?? division.title,
    DebateSectionSource: 'RollingHansard',
    Number: String(division.number),
    DebateSectionExtId: debate ? createDebateId(debate) : externalId,
    MemberVotedAye: null,
    TextBeforeVote: debate
      ? '<em><em>The House divided:</em></em>'
      : (division.question?.text ?? null),
    TextAfterVote: division.resultText,
    EVELType: null,
    EVELInfo: null,
    EVELAyesCount: null,
    EVELNoesCount: null,
    IsCommitteeDivision: false,
  };
}

function searchDivisions({ dataset, query }: RouteRequest): FakeResponse {
  const divisions = dataset.divisions
    .filter((division) => division.resultText !== null)
    .filter(createDateFilter(query))
    .sort(compareNewestFirst);
  return createJsonResponse({
    Results: getPage(divisions, query, PAGE_OPTIONS).map(toDivisionJson),
    TotalResultCount: divisions.length,
  });
}

export const HANSARD_DIVISION_ROUTES: Route[] = [
  { path: /^\/search\/divisions\.json$/, handle: searchDivisions },
];
