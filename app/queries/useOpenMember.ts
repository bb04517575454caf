import { isNewerRecord, type Member } from '@/model/member/member';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useQueryRuntime } from './queryRuntime';
import { readResource, writeResource } from './resource';
import { defineMember } from './useMember';

/** Returns a function that opens a profile, whose header is drawn from `member` with no request. */
export function useOpenMember(): (member: Member, vacantSeatName?: string | null) => void {
  const runtime = useQueryRuntime();
  const navigation = useAppNavigation();

  return (member, vacantSeatName) => {
    const resource = defineMember(member.id);
    const saved = readResource(runtime, resource);
    if (!saved || isNewerRecord(member, saved))
      writeResource(runtime, resource, member, member.lastFetched);
    runtime.feeds.prefetchNewestPages(member);
    navigation.navigate('Profile', {
      memberId: String(member.id),
      vacantSeatName: vacantSeatName ?? undefined,
    });
  };
}
