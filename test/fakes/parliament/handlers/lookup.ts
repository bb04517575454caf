import type { Dataset } from '../dataset';
import { getCyclicItem, getTextHash } from '../hash';
import { getLatestMembership } from '../membership';
import type { SeatRecord } from '../records/member';
import { CABINET_POST_NAMES } from '../sample/cabinet';
import { getHouseId, toMemberJson, toMembershipJson } from './memberJson';
import {
  compareText,
  createJsonResponse,
  type FakeResponse,
  getPageRange,
  getParameter,
  type JsonObject,
  matchesParameter,
  type Route,
  type RouteRequest,
  toTimestamp,
  wrapValue,
} from './route';
import { includesText } from './textSearch';

const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?) ?(\d[A-Z]{2})?$/;

function createSearchResponse<Row>(
  query: URLSearchParams,
  rows: Row[],
  toJson: (row: Row) => JsonObject,
  { resultType, resultContext = '' }: { resultType: string; resultContext?: string },
): FakeResponse {
  const { skip, take } = getPageRange(query, { defaultTake: 20, maxTake: 20 });
  return createJsonResponse({
    items: rows.slice(skip, skip + take).map((row) => wrapValue(toJson(row))),
    totalResults: rows.length,
    resultContext,
    skip,
    take,
    links: [],
    resultType: rows.length > 0 ? resultType : 'None',
  });
}

/** Returns every period for which a member held the seat, newest first. */
function getRepresentations(
  dataset: Dataset,
  seatId: number,
): { isCurrent: boolean; json: JsonObject }[] {
  return dataset.members
    .filter((member) => member.memberships.some(({ seat }) => seat?.id === seatId))
    .flatMap((member) => member.memberships.map((membership) => ({ member, membership })))
    .filter(({ membership }) => membership.seat?.id === seatId)
    .sort((first, second) => compareText(second.membership.startDate, first.membership.startDate))
    .map(({ member, membership }) => ({
      isCurrent: membership.endDate === null,
      json: {
        member: wrapValue(toMemberJson(member)),
        representation: toMembershipJson(membership),
      },
    }));
}

function toSeatJson(dataset: Dataset, seat: SeatRecord): JsonObject {
  const current = getRepresentations(dataset, seat.id).find(({ isCurrent }) => isCurrent);
  return {
    id: seat.id,
    name: seat.name,
    startDate: '1983-06-09T00:00:00',
    endDate: null,
    currentRepresentation: current?.json ?? null,
  };
}

function searchSeats({ dataset, query }: RouteRequest): FakeResponse {
  const searchText = getParameter(query, 'searchText');
  const toJson = (seat: SeatRecord): JsonObject => toSeatJson(dataset, seat);
  const [, outwardCode, inwardCode] = searchText?.toUpperCase().match(POSTCODE_PATTERN) ?? [];
  if (!outwardCode) {
    const seats = dataset.seats.filter((seat) => includesText(seat.name, searchText));
    return createSearchResponse(query, seats, toJson, { resultType: 'ConstituencyName' });
  }

  const postcode = inwardCode ? `${outwardCode} ${inwardCode}` : outwardCode;
  const seatIds = dataset.seatIdsByPostcode[postcode] ?? [
    getCyclicItem(dataset.fallbackSeatIds, getTextHash(outwardCode)),
  ];
  const seats = dataset.seats.filter((seat) => seatIds.includes(seat.id));
  return createSearchResponse(query, seats, toJson, {
    resultType: inwardCode ? 'FullPostcode' : 'PartialPostcode',
    resultContext: `Result(s) were found based on the postcode ${postcode}.`,
  });
}

function searchMembers({ dataset, query }: RouteRequest): FakeResponse {
  const name = getParameter(query, 'Name');
  const house = getParameter(query, 'House');
  const isCurrentMember = getParameter(query, 'IsCurrentMember');
  const members = dataset.members
    .filter((member) => {
      const membership = getLatestMembership(member);
      return (
        includesText(member.displayName, name) &&
        matchesParameter(house, getHouseId(membership)) &&
        matchesParameter(isCurrentMember, String(membership.endDate === null))
      );
    })
    .sort((first, second) => compareText(first.listName, second.listName));
  return createSearchResponse(query, members, toMemberJson, { resultType: 'MemberName' });
}

function listRepresentations({ dataset, id }: RouteRequest): FakeResponse {
  return createJsonResponse(wrapValue(getRepresentations(dataset, id).map(({ json }) => json)));
}

/** Lists each of the Cabinet's posts, or of its shadows, with every member who has held it. */
function listPosts(dataset: Dataset, kind: keyof typeof CABINET_POST_NAMES): FakeResponse {
  const posts = CABINET_POST_NAMES[kind].map((name, index) => ({
    id: index + 1,
    name,
    postHolders: dataset.members.flatMap((member) =>
      member.roles
        .filter((role) => role.kind === kind && role.name === name)
        .map((role) => ({
          member: wrapValue(toMemberJson(member)),
          startDate: toTimestamp(role.startDate),
          endDate: toTimestamp(role.endDate),
        })),
    ),
  }));
  return createJsonResponse(posts.map(wrapValue));
}

export const LOOKUP_ROUTES: Route[] = [
  { path: /^\/api\/Location\/Constituency\/Search$/, handle: searchSeats },
  { path: /^\/api\/Location\/Constituency\/(\d+)\/Representations$/, handle: listRepresentations },
  { path: /^\/api\/Members\/Search$/, handle: searchMembers },
  {
    path: /^\/api\/Posts\/GovernmentPosts$/,
    handle: ({ dataset }) => listPosts(dataset, 'government'),
  },
  {
    path: /^\/api\/Posts\/OppositionPosts$/,
    handle: ({ dataset }) => listPosts(dataset, 'opposition'),
  },
];
