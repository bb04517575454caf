import { useEffect } from 'react';

import type { Member } from '@/model/member/member';
import { useBookmarks } from '@/store/bookmarkStore';
import { useMyMp } from '@/store/myMpStore';
import { defineProfileResource, type Resource } from './resource';
import { type ResourceState, useResource } from './useResource';

export function defineMember(memberId: number): Resource<Member | null> {
  return defineProfileResource(memberId, 'member', (api, signal) =>
    api.getMember(memberId, signal),
  );
}

/** Loads a member, and keeps the copies in My MP and the bookmarks current. */
export function useMember(memberId: number): ResourceState<Member | null> {
  const updateMyMp = useMyMp().updateMember;
  const updateBookmark = useBookmarks().updateMember;
  const state = useResource(defineMember(memberId));
  const member = state.data;

  useEffect(() => {
    if (!member) return;
    updateMyMp(member);
    updateBookmark(member);
  }, [member, updateBookmark, updateMyMp]);

  return state;
}
