import type { DivisionRecord } from '../records/division';
import { createDateFilter, createGuid, PAGE_OPTIONS } from './hansardRoute';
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
  return {
    Id: division.id,
    Time: division.isDeferred ? null : '19:00:00',
    Date: toTimestamp(division.date),
    DivisionHasTime: !division.isDeferred,
    ExternalId: createGuid(division.id, 2),
    AyesCount: division.ayeCount,
    NoesCount: division.noCount,
    House: 'Commons',
    DebateSection: division.title,
    DebateSectionSource: 'RollingHansard',
    Number: String(division.number),
    DebateSectionExtId: createGuid(division.id, 3),
    MemberVotedAye: null,
    TextBeforeVote: 'Question put.',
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
