import { findMember } from '../membership';
import { drawPortrait } from '../portraits/drawPortrait';
import type { MemberRecord } from '../records/member';
import { getLatestElectionResult } from './electionResult';
import { toHistoryJson, toMemberJson } from './memberJson';
import { toBiographyJson, toContactJson } from './profileJson';
import {
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  type Route,
  type RouteRequest,
  wrapValue,
} from './route';

function listHistories({ dataset, query }: RouteRequest): FakeResponse {
  const memberIds = query.getAll('ids').map(Number);
  const members = dataset.members.filter((member) => memberIds.includes(member.id));
  return createJsonResponse(members.map((member) => wrapValue(toHistoryJson(member))));
}

function getThumbnail({ dataset, id }: RouteRequest): FakeResponse {
  return findMember(dataset, id)?.hasPhoto
    ? { status: 200, body: drawPortrait(id), contentType: 'image/svg+xml' }
    : createNotFoundResponse(id);
}

function createMemberHandler(toJson: (member: MemberRecord) => unknown): Route['handle'] {
  return ({ dataset, id }) => {
    const member = findMember(dataset, id);
    return member ? createJsonResponse(wrapValue(toJson(member))) : createNotFoundResponse(id);
  };
}

export const PROFILE_ROUTES: Route[] = [
  { path: /^\/api\/Members\/History$/, handle: listHistories },
  { path: /^\/api\/Members\/(\d+)$/, handle: createMemberHandler(toMemberJson) },
  { path: /^\/api\/Members\/(\d+)\/Biography$/, handle: createMemberHandler(toBiographyJson) },
  {
    path: /^\/api\/Location\/Constituency\/(\d+)\/ElectionResult\/Latest$/,
    handle: getLatestElectionResult,
  },
  { path: /^\/api\/Members\/(\d+)\/Contact$/, handle: createMemberHandler(toContactJson) },
  { path: /^\/api\/Members\/(\d+)\/Thumbnail$/, handle: getThumbnail },
];
