import assert from 'node:assert/strict';

import type { ActivityPageRequest } from '@/api/activityApi';
import type { ParliamentApi } from '@/api/parliamentApi';
import type { ActivityItem } from '@/model/activity/activity';
import { addCalendarDays } from '@/model/dates/calendarDate';
import { getLastDays } from '@/model/dates/dateRange';

/** Returns the items of every page of one source, and asserts the paging contract on each page. */
export async function readHistory(
  api: ParliamentApi,
  request: ActivityPageRequest,
): Promise<ActivityItem[]> {
  let page = await api.getActivityPage(request);
  const items = [...page.items];
  while (page.startDate !== null) {
    const nextDate = addCalendarDays(page.startDate, -1);
    page = await api.getActivityPage({ ...request, range: getLastDays(31, nextDate) });
    if (page.startDate !== null) {
      assert.ok(page.startDate <= nextDate, `startDate ${page.startDate} makes no progress`);
    }
    items.push(...page.items);
  }
  const dates = items.map((item) => item.date);
  assert.deepEqual(dates, [...dates].sort().reverse());
  return items;
}
