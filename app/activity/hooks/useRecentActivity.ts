import { useEffect, useState } from 'react';

import { FREE_WINDOW_DAYS } from '@/model/access';
import { createVisit, type Visit } from '@/model/activity/visit';
import { addCalendarDays } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import { useActivitySources } from '@/queries/feed/useActivitySources';
import { useLastSittingDate } from '@/queries/useLastSittingDate';
import { useToday } from '@/services/useToday';
import { useStores } from '@/store/storesContext';

/**
 * Loads the last 90 days of every source, whichever chip is selected, so that chips, the Summary
 * and offline use need no request. Records what this visit has shown.
 */
export function useRecentActivity(
  member: Member,
  canFetchOlderPages: boolean,
): { previousVisit: Visit | undefined; refreshActivity: () => Promise<unknown> } {
  const { visits } = useStores();
  const cutoffDate = addCalendarDays(useToday(), -FREE_WINDOW_DAYS);
  const fetchPolicy = canFetchOlderPages ? 'allPages' : 'newestPage';
  const sources = useActivitySources(member, () => ({ cutoffDate, fetchPolicy }));
  const lastSitting = useLastSittingDate({ isFetchEnabled: false });
  const [previousVisit] = useState(() => visits.getState().getVisit(member.id));

  useEffect(() => {
    visits.getState().recordVisit(member.id, createVisit(sources));
  }, [member.id, sources, visits]);

  return {
    previousVisit,
    refreshActivity: () =>
      Promise.all([...sources.map((source) => source.refresh()), lastSitting.refetch()]),
  };
}
