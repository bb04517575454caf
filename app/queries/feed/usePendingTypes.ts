import { useStore } from 'zustand';

import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { isPageRequest } from './feedState';

/** The sources that some screen is requesting now. A request for the member's service holds up all. */
export function usePendingTypes(member: Member): ActivityType[] {
  const feed = useQueryRuntime().feeds.getFeed(member);
  const requests = useStore(feed.store, (state) => state.pendingRequests);
  return ACTIVITY_TYPES.filter((type) =>
    requests.some((request) => !isPageRequest(request) || request.type === type),
  );
}
