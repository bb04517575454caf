import assert from 'node:assert/strict';

import type { ActivityPageRequest } from '@/api/activityApi';
import type { ParliamentApi } from '@/api/parliamentApi';
import type { ActivityItem } from '@/model/activity/activity';
import { addCalendarDays, getMonth } from '@/model/dates/calendarDate';

/** Returns the items of every page of one source, and asserts the paging contract on each page. */
export async function readHistory(
  api: ParliamentApi,
  request: Omit<ActivityPageRequest, 'month'>,
): Promise<ActivityItem[]> {
  let page = await api.getActivityPage({ ...request, month: null });
  const items = [...page.items];
  while (page.startDate !== null) {
    const nextDate = addCalendarDays(page.startDate, -1);
    page = await api.getActivityPage({ ...request, month: getMonth(nextDate) });
    if (page.startDate !== null) {
      assert.ok(page.startDate <= nextDate, `startDate ${page.startDate} makes no progress`);
      assert.match(page.startDate, /-01$/);
    }
    // The first month page overlaps the newest page.
    items.push(...page.items.filter((item) => item.date <= nextDate));
  }
  const dates = items.map((item) => item.date);
  assert.deepEqual(dates, [...dates].sort().reverse());
  return items;
}
