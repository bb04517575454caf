import { useEffect } from 'react';

import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { isNewerRecord, type Member } from '@/model/member/member';
import { useRuntime } from '@/services/runtime';
import { useAppNavigation } from '@/services/useAppNavigation';
import { createCachedQuery, readQueryData, saveResource } from './cache/cachedQuery';
import { type ResourceState, useResource } from './useResource';

/** Loads a member, and keeps the copies in My MP and the bookmarks current. */
export function useMember(memberId: number): ResourceState<Member | null> {
  const { stores } = useRuntime();
  const state = useResource((resources) => resources.member(memberId));
  const member = state.data;

  useEffect(() => {
    if (!member) return;
    stores.myMp.getState().updateMember(member);
    stores.bookmarks.getState().updateMember(member);
  }, [member, stores]);

  return state;
}

/** Returns a function that opens a profile, whose header is drawn from the record in hand. */
export function useOpenMember(): (member: Member, vacantSeatName?: string | null) => void {
  const { cache, queryClient, resources } = useRuntime();
  const navigation = useAppNavigation();

  return (member, vacantSeatName) => {
    // The requests run while the profile mounts. A page that is still fresh makes none.
    for (const type of ACTIVITY_TYPES) {
      const page = resources.activityPage({ member, type, month: null });
      void queryClient.prefetchQuery(createCachedQuery(cache, page));
    }

    const resource = resources.member(member.id);
    const query = createCachedQuery(cache, resource);
    const saved = readQueryData(queryClient, query);
    if (!saved || isNewerRecord(member, saved)) {
      queryClient.setQueryData(query.queryKey, member, { updatedAt: member.lastFetched });
      saveResource(cache, resource, member, member.lastFetched);
    }
    navigation.navigate('Profile', {
      memberId: String(member.id),
      vacantSeatName: vacantSeatName ?? undefined,
    });
  };
}
