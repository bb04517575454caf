import type { Dataset } from '../dataset';
import { findMember } from '../membership';
import type { SpeechRecord } from '../records/speech';
import { createDateFilter, createDebateId, createGuid, PAGE_OPTIONS } from './hansardRoute';
import {
  compareNewestFirst,
  createJsonResponse,
  type FakeResponse,
  getPage,
  getPageRange,
  getParameter,
  type JsonObject,
  matchesParameter,
  type Route,
  type RouteRequest,
  toTimestamp,
} from './route';
import { splitWords, stripTags } from './textSearch';

const MAX_TAKE = 100;
const MAX_PREVIEW_LENGTH = 255;
const STOP_WORDS = 'a an and are as at be by for in is it of on or that the to was with'.split(' ');
const SERVER_ERROR = createJsonResponse({ Message: 'An error has occurred.' }, 500);

/** Drops directives (`name:value`), punctuation and stop words. */
function parseSearchTerms(searchTerm: string): string[] {
  return splitWords(searchTerm.replace(/\S*:\S*/g, ' ')).filter(
    (word) => !STOP_WORDS.includes(word),
  );
}

function includesAllWords(text: string, searchTerms: string[] | null): boolean {
  if (searchTerms === null) return true;
  const words = splitWords(text);
  return searchTerms.every((term) => words.includes(term));
}

function toSpeechJson(dataset: Dataset, speech: SpeechRecord): JsonObject {
  const memberName = findMember(dataset, speech.memberId)?.displayName ?? null;
  return {
    MemberName: memberName,
    MemberId: speech.memberId,
    AttributedTo: memberName,
    ItemId: speech.id,
    ContributionExtId: createGuid(speech.id, 0),
    ContributionText: ` ${stripTags(speech.text, '')}`.slice(0, MAX_PREVIEW_LENGTH),
    ContributionTextFull: speech.text,
    HRSTag: speech.text.startsWith('<Question') ? 'Question' : 'hs_Para',
    HansardSection: 'AA-AC',
    Timecode:
      speech.id % 2 === 0
        ? toTimestamp(speech.date, speech.venue === 'Westminster Hall' ? '16:30' : '14:30')
        : null,
    DebateSection: ` ${speech.title}`,
    DebateSectionId: speech.id,
    DebateSectionExtId: createDebateId(speech),
    SittingDate: toTimestamp(speech.date),
    Section: speech.venue,
    House: speech.house,
    OrderInDebateSection: speech.id,
    DebateSectionOrder: 1,
    Rank: 0,
  };
}

function searchSpeeches({ dataset, query }: RouteRequest): FakeResponse {
  const searchTerm = getParameter(query, 'queryParameters.searchTerm');
  const hasOrOperator = /\bOR\b/.test(searchTerm ?? '');
  if (hasOrOperator || getPageRange(query, PAGE_OPTIONS).take > MAX_TAKE) return SERVER_ERROR;

  const searchTerms = searchTerm === null ? null : parseSearchTerms(searchTerm);
  const memberId = getParameter(query, 'queryParameters.memberId');
  const house = getParameter(query, 'queryParameters.house');
  const speeches = dataset.speeches
    .filter((speech) => matchesParameter(memberId, speech.memberId))
    .filter((speech) => matchesParameter(house, speech.house))
    .filter(createDateFilter(query))
    .filter((speech) => includesAllWords(speech.text, searchTerms))
    .sort(compareNewestFirst);
  if (getParameter(query, 'queryParameters.orderBy') === 'SittingDateAsc') speeches.reverse();

  return createJsonResponse({
    SearchTerms: searchTerms,
    SpokenResultCount: searchTerms ? 0 : speeches.length,
    WrittenResultCount: 0,
    CorrectionsResultCount: 0,
    DivisionsResultCount: 0,
    Results: getPage(speeches, query, PAGE_OPTIONS).map((speech) => toSpeechJson(dataset, speech)),
    TotalResultCount: speeches.length,
  });
}

export const HANSARD_ROUTES: Route[] = [
  { path: /^\/search\/contributions\/Spoken\.json$/, handle: searchSpeeches },
  {
    path: /^\/overview\/lastsittingdate\.json$/,
    handle: ({ dataset }) => createJsonResponse(toTimestamp(dataset.lastSittingDate)),
  },
];
