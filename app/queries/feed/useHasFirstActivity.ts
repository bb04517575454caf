import { useQueries } from '@tanstack/react-query';

import { FREE_WINDOW_DAYS } from '@/model/access';
import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { addCalendarDays } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { createResourceQuery } from '@/queries/resource';
import { useToday } from '@/services/useToday';
import { defineActivityPage } from './activityPage';

/** True once a source has a recent item to show, or every source has answered. */
export function useHasFirstActivity(member: Member): boolean {
  const runtime = useQueryRuntime();
  const cutoffDate = addCalendarDays(useToday(), -FREE_WINDOW_DAYS);

  return useQueries({
    queries: ACTIVITY_TYPES.map((type) => ({
      ...createResourceQuery(runtime, defineActivityPage({ member, type, month: null })),
      enabled: false,
    })),
    combine: (results) =>
      results.some(({ data }) => data?.items.some((item) => item.date > cutoffDate)) ||
      results.every(({ data, errorUpdateCount }) => data !== undefined || errorUpdateCount > 0),
  });
}
