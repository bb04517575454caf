import { useEffect, useState } from 'react';

import { useActivitySources } from '../../hooks/useActivitySources';
import { useResource } from '../../hooks/useResource';
import { useToday } from '../../hooks/useToday';
import { FREE_WINDOW_DAYS } from '../../model/access';
import { addCalendarDays } from '../../model/calendarDate';
import type { Member } from '../../model/member';
import { createVisit, type Visit } from '../../model/visit';
import { useRuntime } from '../../services/runtime';

/**
 * Loads the last 90 days of every source, whichever chip is selected, so that chips, the Summary
 * and offline use need no request. Records what this visit has shown.
 */
export function useRecentActivity(
  member: Member,
  canFetchOlderPages: boolean,
): { previousVisit: Visit | undefined; refreshActivity: () => Promise<unknown> } {
  const { visits } = useRuntime().stores;
  const cutoffDate = addCalendarDays(useToday(), -FREE_WINDOW_DAYS);
  const fetchPolicy = canFetchOlderPages ? 'allPages' : 'newestPage';
  const sources = useActivitySources(member, () => ({ cutoffDate, fetchPolicy }));
  const lastSitting = useResource((resources) => resources.lastSittingDate(), false);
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
