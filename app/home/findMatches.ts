import type { SearchResult } from '@/api/lookupApi';
import type { ParliamentApi } from '@/api/parliamentApi';
import type { Lookup, LookupMatch } from '@/model/member/lookup';
import type { Member, Seat } from '@/model/member/member';
import { createNameMatcher, rankByName } from '@/model/member/nameMatching';

interface LookupContext {
  api: ParliamentApi;
  /** Cached, because it costs 33 requests. */
  getAllSeats: () => Promise<Seat[]>;
  signal: AbortSignal;
}

function resolveSeats(seats: Seat[], { api, signal }: LookupContext): Promise<LookupMatch[]> {
  return Promise.all(
    seats.map(async ({ id, name, member }) =>
      member
        ? { member, vacantSeatName: null }
        : { member: await api.getLastMemberOfSeat(id, signal), vacantSeatName: name },
    ),
  );
}

async function findSeats(
  { kind, query }: Lookup,
  context: LookupContext,
): Promise<SearchResult<LookupMatch>> {
  let seats = await context.api.searchSeats(query, context.signal);
  if (seats === 'tooMany') return seats;
  if (kind === 'postcode') return resolveSeats(seats, context);

  if (seats.length === 0) {
    const matchesName = createNameMatcher(query);
    seats = (await context.getAllSeats()).filter((seat) => matchesName(seat.name));
  }
  return resolveSeats(
    rankByName(seats, query, (seat) => seat.name),
    context,
  );
}

async function findMembers(
  query: string,
  { api, getAllSeats, signal }: LookupContext,
): Promise<SearchResult<LookupMatch>> {
  const members = await api.searchMembers(query, signal);
  if (members === 'tooMany') return members;

  const formerMembers = members.filter(({ status }) => status === 'former');
  let sittingMembers = members.filter(({ status }) => status === 'current');
  if (sittingMembers.length === 0) {
    const matchesName = createNameMatcher(query);
    // The saved list of seats can still hold a member whom the search has just reported as former.
    const isMatch = ({ id, displayName }: Member): boolean =>
      matchesName(displayName) && !formerMembers.some((former) => former.id === id);
    sittingMembers = (await getAllSeats()).flatMap(({ member }) => member ?? []).filter(isMatch);
  }
  return [sittingMembers, formerMembers]
    .flatMap((group) => rankByName(group, query, (member) => member.displayName))
    .map((member) => ({ member, vacantSeatName: null }));
}

/** Parliament matches literal text only, so a search that finds no sitting MP is repeated on the device. */
export function findMatches(
  lookup: Lookup,
  context: LookupContext,
): Promise<SearchResult<LookupMatch>> {
  return lookup.kind === 'name' ? findMembers(lookup.query, context) : findSeats(lookup, context);
}
