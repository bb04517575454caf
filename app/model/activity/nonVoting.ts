import type { Member } from '@/model/member/member';
import type { Role } from '@/model/member/profile';
import { isUnrecordedVote } from '@/model/member/service';
import type { ActivityItem } from './activity';

const SPEAKER_NOTE = 'The Speaker does not vote, except to break a tie.';
const DEPUTY_SPEAKER_NOTE = 'Deputy Speakers do not vote, except to break a tie.';
const SINN_FEIN_NOTE = 'Sinn Féin MPs do not take their seats, so they do not vote.';

export const NON_VOTING_MEMBERS_NOTE =
  'This list includes the Speaker and the Deputy Speakers, who do not vote, and any Sinn Féin MPs, who do not take their seats.';

/** Explains "No vote recorded" where the member's office or party on that date accounts for it. */
export function getNonVotingNote(
  item: ActivityItem,
  member: Pick<Member, 'party'>,
  roles: Role[] | undefined,
): string | null {
  if (!isUnrecordedVote(item)) return null;
  if (member.party === 'Sinn Féin') return SINN_FEIN_NOTE;
  if (!roles) return member.party === 'Speaker' ? SPEAKER_NOTE : null;

  const postNames = roles
    .filter(({ kind }) => kind === 'other')
    .filter(({ start, end }) => start && start <= item.date && (!end || item.date <= end))
    .map(({ name }) => name);
  if (postNames.some((name) => /^Speaker\b(?!['’])/.test(name))) return SPEAKER_NOTE;
  const isDeputySpeaker = postNames.some((name) => /Deputy Speaker|of Ways and Means/.test(name));
  return isDeputySpeaker ? DEPUTY_SPEAKER_NOTE : null;
}
