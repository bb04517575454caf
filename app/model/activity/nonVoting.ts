import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import type { Role } from '@/model/member/profile';
import { isRoleHeldOn } from '@/model/member/rolePeriod';
import type { ActivityItem } from './activity';
import type { VoteItem } from './vote';
import type { Voter } from './voter';

export type NonVotingOffice = 'speaker' | 'deputySpeaker' | 'sinnFein';

export const OFFICE_NOTES: Record<NonVotingOffice, string> = {
  speaker: 'The Speaker does not vote, except to break a tie.',
  deputySpeaker: 'Deputy Speakers do not vote, except to break a tie.',
  sinnFein: 'Sinn Féin MPs do not take their seats, so they do not vote.',
};

export const NON_VOTING_MEMBERS_NOTE =
  'This list includes the Speaker and the Deputy Speakers, who do not vote, and any Sinn Féin MPs, who do not take their seats.';

/**
 * Explains "No vote recorded" where the member's office or party on that date, or a limit on who
 * could vote, accounts for it. `member.party` is today's, so it cannot show a past office.
 */
export function getNonVotingNote(
  item: ActivityItem,
  member: Pick<Member, 'party'>,
  roles: Role[] | undefined,
): string | null {
  if (item.type !== 'vote' || item.memberVote !== 'notRecorded') return null;
  const office = getNonVotingOffice(member, roles ?? [], item.date);
  return office ? OFFICE_NOTES[office] : getRestrictionNote(item);
}

/** As `getNonVotingNote`, for a row of a division's own list, which has the party of that day. */
export function getVoterNote(item: VoteItem, voter: Pick<Voter, 'party' | 'vote'>): string | null {
  if (voter.vote === 'notRecorded' && voter.party === 'Speaker') return OFFICE_NOTES.speaker;
  return getNonVotingNote({ ...item, memberVote: voter.vote }, voter, undefined);
}

export function getNonVotingOffice(
  member: Pick<Member, 'party'>,
  roles: Role[],
  date: CalendarDate,
): NonVotingOffice | null {
  if (member.party === 'Sinn Féin') return 'sinnFein';
  const postNames = roles
    .filter((role) => role.kind === 'other' && isRoleHeldOn(role, date))
    .map(({ name }) => name);
  if (postNames.some((name) => /^Speaker\b(?!['’])/.test(name))) return 'speaker';
  const isDeputySpeaker = postNames.some((name) => /Deputy Speaker|of Ways and Means/.test(name));
  return isDeputySpeaker ? 'deputySpeaker' : null;
}

function getRestrictionNote({ restrictedTo }: VoteItem): string | null {
  if (!restrictedTo) return null;
  const seats = restrictedTo === 'England' ? 'English seats' : `seats in ${restrictedTo}`;
  return `Only MPs for ${seats} could vote in this division.`;
}
