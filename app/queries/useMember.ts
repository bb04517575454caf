import { useEffect } from 'react';

import { getUkDate } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { RequestError } from '@/model/requestError';
import { useIsOnline } from '@/services/useIsOnline';
import { useBookmarks } from '@/store/bookmarkStore';
import { useMyMp } from '@/store/myMpStore';
import { defineProfileResource, type Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

/** A failure and not a result, so that it is never cached and never replaces a saved record. */
class MemberNotFoundError extends RequestError {
  constructor(memberId: number) {
    super({ kind: 'httpStatus', status: 404 }, `No member of the Commons has id ${memberId}`);
  }
}

export function defineMember(memberId: number): Resource<Member> {
  return defineProfileResource(memberId, 'member', async (api, signal) => {
    const member = await api.getMember(memberId, signal);
    if (!member) throw new MemberNotFoundError(memberId);
    return member;
  });
}

/** Loads a member, and keeps the copies in My MP and the bookmarks current. Null is an unknown id. */
export function useMember(
  memberId: number,
  options?: ResourceOptions,
): ResourceState<Member | null> {
  const { myMp, updateMember: updateMyMp } = useMyMp();
  const { members: bookmarks, updateMember: updateBookmark } = useBookmarks();
  const state = useResource(defineMember(memberId), options);
  const member = state.data;

  useEffect(() => {
    if (!member) return;
    updateMyMp(member);
    updateBookmark(member);
  }, [member, updateBookmark, updateMyMp]);

  if (member) return state;
  const storedMember = [myMp?.member, ...bookmarks].find((stored) => stored?.id === memberId);
  if (storedMember) {
    const status = state.status === 'failed' ? 'failed' : 'ready';
    return { ...state, status, data: storedMember, fetchedAt: storedMember.lastFetched };
  }
  return state.error instanceof MemberNotFoundError
    ? { ...state, status: 'ready', data: null }
    : state;
}

/** Refetches the member if their record is from a day before `timestamp`. Null once it is not. */
export function useMemberRecheck(member: Member, timestamp: number): ResourceState<Member> | null {
  const isOutdated = getUkDate(member.lastFetched) < getUkDate(timestamp);
  const state = useResource(
    { ...defineMember(member.id), ttlHours: 0 },
    { isFetchEnabled: isOutdated },
  );
  const pendingStatus = useIsOnline() ? 'loading' : 'offline';
  if (!isOutdated) return null;
  return {
    ...state,
    data: undefined,
    status: state.status === 'failed' ? 'failed' : pendingStatus,
  };
}
