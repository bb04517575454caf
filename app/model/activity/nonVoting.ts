import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import type { Role } from '@/model/member/profile';
import type { ActivityItem } from './activity';
import type { VoteItem } from './vote';
import type { Voter } from './voter';

const SPEAKER_NOTE = 'The Speaker does not vote, except to break a tie.';
const DEPUTY_SPEAKER_NOTE = 'Deputy Speakers do not vote, except to break a tie.';
const SINN_FEIN_NOTE = 'Sinn Féin MPs do not take their seats, so they do not vote.';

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
  if (member.party === 'Sinn Féin') return SINN_FEIN_NOTE;
  return getOfficeNote(roles ?? [], item.date) ?? getRestrictionNote(item);
}

/** As `getNonVotingNote`, for a row of a division's own list, which has the party of that day. */
export function getVoterNote(item: VoteItem, voter: Pick<Voter, 'party' | 'vote'>): string | null {
  if (voter.vote === 'notRecorded' && voter.party === 'Speaker') return SPEAKER_NOTE;
  return getNonVotingNote({ ...item, memberVote: voter.vote }, voter, undefined);
}

function getOfficeNote(roles: Role[], date: CalendarDate): string | null {
  const postNames = roles
    .filter(({ kind }) => kind === 'other')
    .filter(({ start, end }) => start && start <= date && (!end || date <= end))
    .map(({ name }) => name);
  if (postNames.some((name) => /^Speaker\b(?!['’])/.test(name))) return SPEAKER_NOTE;
  const isDeputySpeaker = postNames.some((name) => /Deputy Speaker|of Ways and Means/.test(name));
  return isDeputySpeaker ? DEPUTY_SPEAKER_NOTE : null;
}

function getRestrictionNote({ restrictedTo }: VoteItem): string | null {
  if (!restrictedTo) return null;
  const seats = restrictedTo === 'England' ? 'English seats' : `seats in ${restrictedTo}`;
  return `Only MPs for ${seats} could vote in this division.`;
}
