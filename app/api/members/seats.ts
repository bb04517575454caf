import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import { fetchRowsConcurrently, type PagedList } from '@/api/http/paging';
import { createEnvelopeSchema, optionalText } from '@/api/http/schemas';
import type { Member, Seat } from '@/model/member/member';
import { NOT_RECORDED } from '@/model/text/messages';
import { memberSchema, resolveMember, toMember } from './members';
import { createSearchList, fetchMatches, type SearchResult } from './membersApi';

const representationSchema = v.object({ member: memberSchema });

const seatSchema = createEnvelopeSchema(
  v.object({
    id: v.number(),
    name: optionalText,
    currentRepresentation: representationSchema.nullable().optional(),
  }),
);

// Only the newest representation is validated: skipping it would name the wrong last member.
const lastRepresentationSchema = createEnvelopeSchema(
  v
    .array(v.unknown())
    .map((representations) => representations.slice(0, 1))
    .chain(v.array(representationSchema)),
);

type SeatRow = v.Infer<typeof seatSchema>;

export async function searchSeats(client: Client, searchText: string): Promise<SearchResult<Seat>> {
  const rows = await fetchMatches(createSeatList(client, searchText));
  return rows === 'tooMany' ? rows : toSeats(client, rows);
}

export async function getAllSeats(client: Client): Promise<Seat[]> {
  const list = createSeatList(client, '');
  return toSeats(client, await fetchRowsConcurrently(list, await list.fetchBatch(0)));
}

export async function getLastMemberOfSeat(client: Client, seatId: number): Promise<Member | null> {
  const [representation] = await client.fetchJson({
    host: HOSTS.members,
    path: `/api/Location/Constituency/${seatId}/Representations`,
    schema: lastRepresentationSchema,
  });
  return representation ? resolveMember(client, representation.member) : null;
}

function createSeatList(client: Client, searchText: string): PagedList<SeatRow> {
  return createSearchList(client, {
    path: '/api/Location/Constituency/Search',
    query: { searchText },
    // The URL and the response can hold a postcode, which the platform's HTTP cache must not keep.
    headers: { 'Cache-Control': 'no-store' },
    rowSchema: seatSchema,
  });
}

function toSeats(client: Client, rows: SeatRow[]): Seat[] {
  return removeDuplicates(rows, (row) => row.id).map(({ id, name, currentRepresentation }) => ({
    id,
    name: name ?? NOT_RECORDED,
    member: currentRepresentation ? toMember(client, currentRepresentation.member) : null,
  }));
}
