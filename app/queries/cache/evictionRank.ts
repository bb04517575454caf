import type { CalendarDate } from '@/model/dates/calendarDate';

/**
 * An entry outlives every entry of a lower rank: details and old pages go first, then the profiles
 * and recent activity of members in general, of bookmarks, and last of My MP.
 */
export function getEvictionRank(
  key: string,
  myMpId: number | undefined,
  bookmarkIds: number[],
  recentStartDate: CalendarDate,
): number {
  const [scope, id, , , pageEndDate = ''] = key.split('/');
  const isRecentPage = scope === 'activity' && pageEndDate >= recentStartDate;
  if (scope !== 'profile' && !isRecentPage) return 0;
  if (Number(id) === myMpId) return 3;
  return bookmarkIds.includes(Number(id)) ? 2 : 1;
}
