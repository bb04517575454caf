import { parseSearchText } from '@/model/text/searchText';
import type { Member } from './member';
import { parsePostcode, suggestPostcode } from './postcode';

export type LookupKind = 'postcode' | 'name' | 'constituency';

export interface Lookup {
  kind: LookupKind;
  query: string;
}

export interface SavedLookup extends Lookup {
  id: string;
  /** Set when the lookup had one certain match. */
  memberId: number | null;
  memberName: string | null;
  vacantSeatName: string | null;
  /** When Parliament gave this answer. */
  createdAt: number;
}

/** For a vacant seat, `member` is its last member, if it has had one. */
export type LookupMatch =
  { member: Member; vacantSeatName: null } | { member: Member | null; vacantSeatName: string };

export interface Post {
  name: string;
  holder: { house: 'commons'; member: Member } | { house: 'lords'; displayName: string };
}

export interface LookupResult {
  /** Matches of a postcode, of a seat's whole name, or of an MP's name in whole words. */
  exactMatches: LookupMatch[];
  similarMatches: LookupMatch[];
  posts: Post[];
  /** True if a request for further matches failed. */
  isIncomplete: boolean;
}

export type ParsedLookup =
  | { status: 'valid'; lookup: Lookup }
  | { status: 'invalid'; message: string; suggestedPostcode?: string | null };

export const EMPTY_LOOKUP_RESULT: LookupResult = {
  exactMatches: [],
  similarMatches: [],
  posts: [],
  isIncomplete: false,
};

export function getLookupId({ kind, query }: Lookup): string {
  return `${kind}:${query.toLowerCase()}`;
}

export function countMatches({ exactMatches, similarMatches, posts }: LookupResult): number {
  return exactMatches.length + similarMatches.length + posts.length;
}

/** The only match of `result`, if it is exact. No other match opens without the user's choice. */
export function getCertainMatch(result: LookupResult): LookupMatch | null {
  return countMatches(result) === 1 ? (result.exactMatches[0] ?? null) : null;
}

/** A postcode is a postcode under every `kind`, so that it is never sent or stored as a name. */
export function parseLookup(kind: LookupKind, input: string): ParsedLookup {
  const postcode = parsePostcode(input);
  if (postcode) return { status: 'valid', lookup: { kind: 'postcode', query: postcode } };
  const suggestedPostcode = suggestPostcode(input);
  if (kind === 'postcode') {
    return { status: 'invalid', message: 'Check the postcode format.', suggestedPostcode };
  }

  const parsed = parseSearchText(input);
  if (parsed.status === 'invalid') return parsed;
  // No name or seat holds a digit, so this is a mistyped postcode, which must not be stored as a name.
  if (/\d/.test(parsed.text)) {
    const message = 'Use letters only, or enter a full postcode.';
    return { status: 'invalid', message, suggestedPostcode };
  }
  return { status: 'valid', lookup: { kind, query: parsed.text } };
}
