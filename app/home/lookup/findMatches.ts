import { sortDescending } from '@/api/collections';
import type { LookupApi } from '@/api/lookupApi';
import {
  countMatches,
  EMPTY_LOOKUP_RESULT,
  type Lookup,
  type LookupMatch,
  type LookupResult,
} from '@/model/member/lookup';
import type { Member, Seat } from '@/model/member/member';
import { hasWholeWords, isSameName, splitName } from '@/model/member/nameMatching';
import { findPosts, isPostQuery } from './findPosts';
import { rankCandidates } from './rankCandidates';
import { searchByName } from './searchByName';
import { toMemberSearchText, toSeatSearchText } from './searchText';

export type LookupOutcome = LookupResult | 'tooMany';

interface LookupContext {
  api: LookupApi;
  signal?: AbortSignal;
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

/** Throws `error` when nothing was found, because "no match" would then be unproven. */
function createResult(
  exactMatches: LookupMatch[],
  similarMatches: LookupMatch[],
  error: Error | null,
): LookupResult {
  const result = { exactMatches, similarMatches, posts: [], isIncomplete: error !== null };
  if (error && countMatches(result) === 0) throw error;
  return result;
}

async function findByPostcode(postcode: string, context: LookupContext): Promise<LookupOutcome> {
  const seats = await context.api.searchSeats(postcode, context.signal);
  if (seats === 'tooMany') return seats;
  return { ...EMPTY_LOOKUP_RESULT, exactMatches: await resolveSeats(seats, context) };
}

async function findBySeatName(query: string, context: LookupContext): Promise<LookupOutcome> {
  const { api, signal } = context;
  const text = toSeatSearchText(query);
  const search = await searchByName(text, {
    search: (searchText) => api.searchSeats(searchText, signal),
    listAll: () => api.getAllSeats(signal),
    getName: (seat) => seat.name,
    sortWords: (words) => sortDescending(words, (word) => [word.length]),
  });
  if (search === 'tooMany') return search;

  const { exact, similar } = rankCandidates(splitName(text), search.candidates, isSameName);
  const [exactMatches, similarMatches] = await Promise.all([
    resolveSeats(exact, context),
    resolveSeats(similar, context),
  ]);
  return createResult(exactMatches, similarMatches, search.error);
}

async function findByMemberName(
  query: string,
  { api, signal }: LookupContext,
): Promise<LookupOutcome> {
  const text = toMemberSearchText(query);
  const search = await searchByName(text, {
    search: (searchText) => api.searchMembers(searchText, signal),
    listAll: async () => (await api.getAllSeats(signal)).flatMap(({ member }) => member ?? []),
    getName: (member) => member.displayName,
    sortWords: (words) => [...words].reverse(),
  });
  if (search === 'tooMany') return search;

  const sittingFirst = [
    ...search.candidates.filter(({ item }) => item.status === 'current'),
    ...search.candidates.filter(({ item }) => item.status === 'former'),
  ];
  const { exact, similar } = rankCandidates(splitName(text), sittingFirst, hasWholeWords);
  const toMatch = (member: Member): LookupMatch => ({ member, vacantSeatName: null });
  return createResult(exact.map(toMatch), similar.map(toMatch), search.error);
}

export async function findMatches(
  { kind, query }: Lookup,
  context: LookupContext,
): Promise<LookupOutcome> {
  if (kind === 'postcode') return findByPostcode(query, context);
  if (kind === 'constituency') return findBySeatName(query, context);
  if (isPostQuery(query)) {
    const posts = findPosts(query, await context.api.getCabinetPosts(context.signal));
    if (posts.length > 0) return { ...EMPTY_LOOKUP_RESULT, posts };
  }
  return findByMemberName(query, context);
}
