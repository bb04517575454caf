import { isFutureTime } from '@/model/dates/timestamp';
import type { SavedLookup } from '@/model/member/lookup';
import type { Member } from '@/model/member/member';
import { hasWholeWords, isSameName, splitName } from '@/model/member/nameMatching';
import { HOUR_MS, PROFILE_TTL_HOURS } from '@/queries/lifetimes';
import { toMemberSearchText } from './searchText';

export function isAnswerFresh({ createdAt }: SavedLookup, now: number): boolean {
  return !isFutureTime(createdAt, now) && now - createdAt < PROFILE_TTL_HOURS * HOUR_MS;
}

/**
 * True if `member`, the latest saved record of the lookup's match, is still its certain answer.
 * The member can have left or changed seat since, and format 1 also saved inexact matches.
 */
export function isAnswerValid(lookup: SavedLookup, member: Member): boolean {
  const { kind, query, vacantSeatName } = lookup;
  if (kind === 'name') {
    return hasWholeWords(splitName(toMemberSearchText(query)), splitName(member.displayName));
  }
  const isVacant = vacantSeatName !== null;
  if (isVacant !== (member.status === 'former')) return false;
  const seatName = vacantSeatName ?? member.constituencyName ?? '';
  return kind === 'postcode' || isSameName(splitName(query), splitName(seatName));
}
