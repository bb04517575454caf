import type { ActivityPageRequest } from '@/api/activityApi';
import { FREE_WINDOW_DAYS } from '@/model/access';
import type { ActivityPage } from '@/model/activity/activity';
import { addCalendarDays, getMonth, getToday } from '@/model/dates/calendarDate';
import { defineDetailResource, type Resource } from '@/queries/resource';
import type { LoadStatus } from '@/queries/useResource';

export function defineActivityPage(request: ActivityPageRequest): Resource<ActivityPage> {
  const { member, type, month, searchText } = request;
  const scope = searchText === undefined ? 'activity' : `search/${encodeURIComponent(searchText)}`;
  return {
    ...defineDetailResource(`${scope}/${member.id}/${type}/${month ?? 'newest'}`, (api, signal) =>
      api.getActivityPage(request, signal),
    ),
    isPersisted: searchText === undefined,
  };
}

export function isRecentActivityKey(key: string, memberId: number): boolean {
  const [scope, id, , page = ''] = key.split('/');
  if (scope !== 'activity' || id !== String(memberId)) return false;
  return page === 'newest' || page >= getMonth(addCalendarDays(getToday(), -FREE_WINDOW_DAYS));
}

export function getLoadStatus({
  hasData,
  isOnline,
  hasFailed,
}: Record<'hasData' | 'isOnline' | 'hasFailed', boolean>): LoadStatus {
  if (isOnline && hasFailed) return 'failed';
  if (hasData) return 'ready';
  return isOnline ? 'loading' : 'offline';
}
