import { useResource } from '../../hooks/useResource';
import type { ActivityItem } from '../../model/activity';
import type { Member } from '../../model/member';
import { getNonVotingNote } from '../../model/nonVoting';

/** Reads the roles that the profile has loaded, and makes no request. */
export function useNonVotingNotes(member: Member): (item: ActivityItem) => string | null {
  const roles = useResource((resources) => resources.roles(member.id), false).data;
  return (item) => getNonVotingNote(item, member, roles);
}
