import { MAX_SEARCH_LENGTH, parseSearchText } from '@/model/text/searchText';
import type { Member } from './member';
import { parsePostcode } from './postcode';

export type LookupKind = 'postcode' | 'name' | 'constituency';

export interface Lookup {
  kind: LookupKind;
  query: string;
}

export interface SavedLookup extends Lookup {
  id: string;
  /** Set when the lookup had exactly one match. */
  memberId: number | null;
  memberName: string | null;
  createdAt: number;
}

/** For a vacant seat, `member` is its last member, if it has had one. */
export type LookupMatch =
  { member: Member; vacantSeatName: null } | { member: Member | null; vacantSeatName: string };

export type ParsedLookup =
  { status: 'valid'; lookup: Lookup } | { status: 'invalid'; message: string };

export function getLookupId({ kind, query }: Lookup): string {
  return `${kind}:${query.toLowerCase()}`;
}

/** A postcode is a postcode under every `kind`, so that it is never sent or stored as a name. */
export function parseLookup(kind: LookupKind, input: string): ParsedLookup {
  const postcode = input.trim().length <= MAX_SEARCH_LENGTH ? parsePostcode(input) : null;
  if (postcode) return { status: 'valid', lookup: { kind: 'postcode', query: postcode } };
  if (kind === 'postcode') return { status: 'invalid', message: 'Check the postcode format.' };

  const parsed = parseSearchText(input);
  if (parsed.status === 'invalid') return parsed;
  // No name or seat holds a digit, so this is a mistyped postcode, which must not be stored as a name.
  if (/\d/.test(parsed.text)) {
    return { status: 'invalid', message: 'Use letters only, or enter a full postcode.' };
  }
  return { status: 'valid', lookup: { kind, query: parsed.text } };
}
