import * as v from '@badrap/valita';

import { removeDuplicates, sortDescending } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  createEnvelopeSchema,
  optionalColor,
  optionalDate,
  optionalNumber,
  optionalText,
} from '@/api/http/schemas';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member, ServicePeriod } from '@/model/member/member';
import { RequestError } from '@/model/requestError';
import { NOT_RECORDED } from '@/model/text/messages';
import { type Biography, type BiographyEntry, fetchBiography } from './biography';
import { COMMONS_HOUSE_ID, createSearchList, fetchMatches, type SearchResult } from './membersApi';

const membershipSchema = v.object({
  house: v.number(),
  membershipFrom: optionalText,
  membershipFromId: optionalNumber,
  membershipStartDate: optionalDate,
  membershipEndDate: optionalDate,
});

export const memberSchema = createEnvelopeSchema(
  v.object({
    id: v.number(),
    nameDisplayAs: optionalText,
    latestParty: v
      .object({ name: optionalText, backgroundColour: optionalColor })
      .nullable()
      .optional(),
    latestHouseMembership: membershipSchema,
    thumbnailUrl: optionalText,
  }),
);

const historySchema = v.array(
  createEnvelopeSchema(
    v.object({ id: v.number(), houseMembershipHistory: v.array(membershipSchema) }),
  ),
);

type MemberRow = v.Infer<typeof memberSchema>;

export async function searchMembers(client: Client, name: string): Promise<SearchResult<Member>> {
  // Without IsCurrentMember, the search returns both sitting and former members.
  const query = { Name: name, House: COMMONS_HOUSE_ID };
  const rows = await fetchMatches(
    createSearchList(client, { path: '/api/Members/Search', query, rowSchema: memberSchema }),
  );
  if (rows === 'tooMany') return rows;

  const members = removeDuplicates(rows, (row) => row.id)
    .filter(isLastInCommons)
    .map((row) => toMember(client, row));
  return sortDescending(members, (member) => [member.status === 'current' ? 1 : 0]);
}

export async function getMember(client: Client, memberId: number): Promise<Member | null> {
  const row = await fetchMemberRow(client, memberId);
  return row && resolveMember(client, row);
}

/** Returns a peer as they were in the Commons, which costs a request, or null if they never sat. */
export async function resolveMember(client: Client, row: MemberRow): Promise<Member | null> {
  if (isLastInCommons(row)) return toMember(client, row);
  return toFormerMember(client, row, await fetchBiography(client, row.id));
}

export async function getServicePeriods(
  client: Client,
  memberId: number,
): Promise<ServicePeriod[]> {
  const histories = await client.fetchJson({
    host: HOSTS.members,
    path: '/api/Members/History',
    query: { ids: memberId },
    schema: historySchema,
  });
  const periods = histories
    .filter((history) => history.id === memberId)
    .flatMap((history) => history.houseMembershipHistory)
    .filter((membership) => membership.house === COMMONS_HOUSE_ID)
    .flatMap((membership) => toServicePeriod(membership) ?? []);
  return sortDescending(periods, (period) => [period.startDate]);
}

export function isLastInCommons(row: MemberRow): boolean {
  return row.latestHouseMembership.house === COMMONS_HOUSE_ID;
}

export function toMember(client: Client, row: MemberRow): Member {
  const membership = row.latestHouseMembership;
  return {
    id: row.id,
    displayName: row.nameDisplayAs ?? NOT_RECORDED,
    party: row.latestParty?.name ?? null,
    partyColor: row.latestParty?.backgroundColour ?? null,
    constituencyId: membership.membershipFromId,
    constituencyName: membership.membershipFrom,
    thumbnailUrl: row.thumbnailUrl && client.getPortraitUrl(row.id),
    // The source's membershipStatus stays "active" for many former MPs.
    status: isLastInCommons(row) && membership.membershipEndDate === null ? 'current' : 'former',
    latestService: toServicePeriod(membership),
    peerSince: null,
    lastFetched: Date.now(),
  };
}

async function fetchMemberRow(client: Client, memberId: number): Promise<MemberRow | null> {
  try {
    const path = `/api/Members/${memberId}`;
    return await client.fetchJson({ host: HOSTS.members, path, schema: memberSchema });
  } catch (error) {
    if (isUnknownIdError(error)) return null;
    throw error;
  }
}

// An id that overflows the server's integer type gives 400.
function isUnknownIdError(error: unknown): boolean {
  if (!(error instanceof RequestError) || error.failure.kind !== 'httpStatus') return false;
  return error.failure.status === 404 || error.failure.status === 400;
}

function toServicePeriod(membership: MemberRow['latestHouseMembership']): ServicePeriod | null {
  const { membershipStartDate: startDate, membershipEndDate: endDate } = membership;
  return startDate === null ? null : { startDate, endDate };
}

function toFormerMember(client: Client, row: MemberRow, biography: Biography): Member | null {
  const seat = findLatestCommonsEntry(biography.representations);
  const service = findLatestCommonsEntry(biography.houseMemberships) ?? seat;
  if (!service) return null;

  const peer = toMember(client, row);
  const party = service.endDate && findPartyBefore(biography, service.endDate);
  return {
    ...peer,
    party,
    partyColor: party !== null && party === peer.party ? peer.partyColor : null,
    constituencyId: seat?.id ?? null,
    constituencyName: seat?.name ?? null,
    latestService: service.startDate
      ? { startDate: service.startDate, endDate: service.endDate }
      : null,
    peerSince: row.latestHouseMembership.membershipStartDate,
  };
}

function findLatestCommonsEntry(entries: BiographyEntry[]): BiographyEntry | undefined {
  const commonsEntries = entries.filter((entry) => entry.house === COMMONS_HOUSE_ID);
  return sortDescending(commonsEntries, (entry) => [entry.startDate ?? ''])[0];
}

/** Returns the party that the member belonged to at the start of `date`. */
function findPartyBefore(biography: Biography, date: CalendarDate): string | null {
  const affiliation = biography.partyAffiliations.find(
    ({ startDate, endDate }) => startDate !== null && startDate < date && date <= (endDate ?? date),
  );
  return affiliation?.name ?? null;
}
