import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { isNewerRecord, type Member } from '@/model/member/member';
import { useAppNavigation } from '@/services/useAppNavigation';
import { defineActivityPage } from './feed/activityPage';
import { useQueryRuntime } from './queryRuntime';
import { createResourceQuery, readResource, writeResource } from './resource';
import { defineMember } from './useMember';

/** Returns a function that opens a profile, whose header is drawn from `member` with no request. */
export function useOpenMember(): (member: Member, vacantSeatName?: string | null) => void {
  const runtime = useQueryRuntime();
  const navigation = useAppNavigation();

  return (member, vacantSeatName) => {
    for (const type of ACTIVITY_TYPES) {
      const page = defineActivityPage({ member, type, month: null });
      void runtime.queryClient.prefetchQuery(createResourceQuery(runtime, page));
    }
    const resource = defineMember(member.id);
    const saved = readResource(runtime, resource);
    if (!saved || isNewerRecord(member, saved))
      writeResource(runtime, resource, member, member.lastFetched);
    navigation.navigate('Profile', {
      memberId: String(member.id),
      vacantSeatName: vacantSeatName ?? undefined,
    });
  };
}
