import { canVote, getLobbyVotes, getTellerIds } from '../ballot';
import type { Dataset } from '../dataset';
import { findMember, getMemberRecord, getSeatOnDate } from '../membership';
import type { DivisionRecord, LobbyVote } from '../records/division';
import type { MemberRecord } from '../records/member';
import {
  compareNewestFirst,
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  getNumberParameter,
  getPage,
  getPageRange,
  getParameter,
  isInDateRange,
  isParameterTrue,
  type JsonObject,
  type Route,
  type RouteRequest,
  toTimestamp,
} from './route';
import { includesText } from './textSearch';

const PAGE_OPTIONS = { prefix: 'queryParameters.', defaultTake: 25, maxTake: 25 };

function isInLobby(vote: LobbyVote | undefined, lobby: 'aye' | 'no'): boolean {
  return vote === lobby || vote === 'both';
}

function toVoterJson(member: MemberRecord, division: DivisionRecord): JsonObject {
  return {
    MemberId: member.id,
    Name: member.displayName,
    Party: member.party?.name ?? null,
    SubParty: null,
    PartyColour: member.party?.color ?? null,
    PartyAbbreviation: member.party?.abbreviation ?? null,
    MemberFrom: getSeatOnDate(member, division.date)?.name ?? null,
    ListAs: member.listName,
    ProxyName: null,
  };
}

/** A list row: it carries the tellers and leaves the lobby lists empty. */
function toDivisionJson(dataset: Dataset, division: DivisionRecord): JsonObject {
  const toTellersJson = (memberIds: number[]): JsonObject[] | null =>
    division.isDeferred
      ? null
      : memberIds.map((memberId) => toVoterJson(getMemberRecord(dataset, memberId), division));
  return {
    DivisionId: division.id,
    Date: toTimestamp(division.date, division.isDeferred ? '00:00' : '19:00'),
    PublicationUpdated: toTimestamp(division.date, '22:30'),
    Number: division.number,
    IsDeferred: division.isDeferred,
    EVELType: division.restrictedTo ? 'Country' : '',
    EVELCountry: division.restrictedTo ?? '',
    Title: division.title,
    AyeCount: division.ayeCount,
    NoCount: division.noCount,
    DoubleMajorityAyeCount: null,
    DoubleMajorityNoCount: null,
    AyeTellers: toTellersJson(division.ayeTellerIds),
    NoTellers: toTellersJson(division.noTellerIds),
    Ayes: [],
    Noes: [],
    FriendlyDescription: division.description,
    FriendlyTitle: null,
    NoVoteRecorded: [],
    RemoteVotingStart: null,
    RemoteVotingEnd: null,
  };
}

function findDivisions({ dataset, query }: RouteRequest): DivisionRecord[] {
  const startDate = getParameter(query, 'queryParameters.startDate');
  const endDate = getParameter(query, 'queryParameters.endDate');
  const searchTerm = getParameter(query, 'queryParameters.searchTerm');
  return dataset.divisions
    .filter(
      ({ date, title }) =>
        isInDateRange(date, startDate, endDate) && includesText(title, searchTerm),
    )
    .sort(compareNewestFirst);
}

function searchDivisions(request: RouteRequest): FakeResponse {
  const divisions = getPage(findDivisions(request), request.query, PAGE_OPTIONS);
  return createJsonResponse(divisions.map((division) => toDivisionJson(request.dataset, division)));
}

function listMemberVotes(request: RouteRequest): FakeResponse {
  const { dataset, query } = request;
  const memberId = getNumberParameter(query, 'queryParameters.memberId');
  if (memberId === null) return createJsonResponse({ Message: 'The request is invalid.' }, 400);
  const member = findMember(dataset, memberId);
  if (!member) return createJsonResponse([]);

  const includesTellers = isParameterTrue(query, 'queryParameters.includeWhenMemberWasTeller');
  const { skip, take } = getPageRange(query, PAGE_OPTIONS);
  const rows: JsonObject[] = [];
  // Deriving a division's votes visits every member, so the loop stops when the page is full.
  for (const division of findDivisions(request)) {
    if (rows.length >= skip + take) break;
    if (!canVote(member, division)) continue;
    const vote = division.memberVotes[memberId] ?? getLobbyVotes(dataset, division).get(memberId);
    const isTeller = getTellerIds(division).includes(memberId);
    const hasVotedAye = !isTeller && isInLobby(vote, 'aye');
    const hasVotedNo = !isTeller && isInLobby(vote, 'no');
    if (hasVotedAye || hasVotedNo || (isTeller && includesTellers)) {
      rows.push({
        MemberId: memberId,
        MemberVotedAye: hasVotedAye,
        MemberVotedNo: hasVotedNo,
        MemberWasTeller: isTeller,
        PublishedDivision: toDivisionJson(dataset, division),
      });
    }
  }
  return createJsonResponse(rows.slice(skip));
}

function getDivision({ dataset, id }: RouteRequest): FakeResponse {
  const division = dataset.divisions.find((candidate) => candidate.id === id);
  if (!division) return createNotFoundResponse(id);

  const votes = getLobbyVotes(dataset, division);
  const tellerIds = getTellerIds(division);
  const members = dataset.members.filter(
    (member) => getSeatOnDate(member, division.date) && !tellerIds.includes(member.id),
  );
  const listVoters = (isListed: (vote: LobbyVote) => boolean): JsonObject[] =>
    members
      .filter((member) => isListed(votes.get(member.id) ?? 'notRecorded'))
      .map((member) => toVoterJson(member, division));
  return createJsonResponse({
    ...toDivisionJson(dataset, division),
    Ayes: listVoters((vote) => isInLobby(vote, 'aye')),
    Noes: listVoters((vote) => isInLobby(vote, 'no')),
    NoVoteRecorded: listVoters((vote) => vote === 'notRecorded'),
  });
}

export const VOTES_ROUTES: Route[] = [
  { path: /^\/data\/divisions\.json\/search$/, handle: searchDivisions },
  { path: /^\/data\/divisions\.json\/membervoting$/, handle: listMemberVotes },
  { path: /^\/data\/division\/(\d+)\.json$/, handle: getDivision },
];
