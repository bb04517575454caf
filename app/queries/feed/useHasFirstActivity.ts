import { useStore } from 'zustand';

import { FREE_WINDOW_DAYS } from '@/model/access';
import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import { getLastDays } from '@/model/dates/dateRange';
import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { type FeedState, isPageRequest } from './feedState';

/** True once a source has a recent item to show, or every source has answered. */
export function useHasFirstActivity(member: Member): boolean {
  return useStore(useQueryRuntime().feeds.getFeed(member).store, hasFirstActivity);
}

function hasFirstActivity({ pages, failures, today }: FeedState): boolean {
  const { startDate } = getLastDays(FREE_WINDOW_DAYS, today);
  const hasRecentItem = (type: ActivityType): boolean =>
    pages[type].some(({ items: [item] }) => item !== undefined && item.date >= startDate);
  const hasAnswered = (type: ActivityType): boolean =>
    pages[type].length > 0 ||
    failures.some(({ request }) => isPageRequest(request) && request.type === type);
  return ACTIVITY_TYPES.some(hasRecentItem) || ACTIVITY_TYPES.every(hasAnswered);
}
