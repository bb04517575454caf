import type { ActivityItem } from '@/model/activity/activity';
import { getNonVotingNote } from '@/model/activity/nonVoting';
import type { Member } from '@/model/member/member';
import { isUnrecordedVote } from '@/model/member/service';
import { useRoles } from './useRoles';

const ROLES_UNKNOWN_NOTE =
  'This MP’s roles could not be loaded. Some roles, such as Deputy Speaker, do not vote.';

/** Reads the roles that the profile has loaded, and makes no request. */
export function useNonVotingNotes(member: Member): (item: ActivityItem) => string | null {
  const { data: roles, status } = useRoles(member.id, { isFetchEnabled: false });
  const areRolesUnavailable = roles === undefined && status !== 'loading';
  return (item) =>
    getNonVotingNote(item, member, roles) ??
    (areRolesUnavailable && isUnrecordedVote(item) ? ROLES_UNKNOWN_NOTE : null);
}
