import type { Member } from '@/model/member/member';
import { useQueryRuntime } from './queryRuntime';
import { createResourceQuery } from './resource';
import { defineMember } from './useMember';

/** Returns a function that requests again the record of each member, and the pages that are in view. */
export function useRefreshMembers(): (members: Member[]) => Promise<unknown> {
  const runtime = useQueryRuntime();
  return (members) =>
    Promise.all(
      members.flatMap((member) => {
        const { queryKey } = createResourceQuery(runtime, defineMember(member.id));
        return [
          runtime.queryClient.refetchQueries({ queryKey }),
          runtime.feeds.getFeed(member).refresh(),
        ];
      }),
    );
}
