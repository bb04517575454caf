import type { ActivityItem } from '@/model/activity/activity';
import { getNonVotingNote } from '@/model/activity/nonVoting';
import type { Member } from '@/model/member/member';
import { useRoles } from './useRoles';

/** Reads the roles that the profile has loaded, and makes no request. */
export function useNonVotingNotes(member: Member): (item: ActivityItem) => string | null {
  const roles = useRoles(member.id, { isFetchEnabled: false }).data;
  return (item) => getNonVotingNote(item, member, roles);
}
