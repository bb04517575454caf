import type { Amendment, AmendmentLocator } from '@/model/subject/amendment';
import { ACTIVITY_TTL_HOURS } from './lifetimes';
import type { Resource } from './resource';
import { type ResourceState, useResource } from './useResource';

/** The saved subject holds the heading and the statement, so the full text stays in memory. */
export function defineAmendment(locator: AmendmentLocator): Resource<Amendment> {
  return {
    key: `amendment/${locator.stageId}/${locator.amendmentId}`,
    ttlHours: ACTIVITY_TTL_HOURS,
    isPersisted: false,
    fetchData: (api, signal) => api.getAmendment(locator, signal),
  };
}

export function useAmendment(locator: AmendmentLocator): ResourceState<Amendment> {
  return useResource(defineAmendment(locator));
}
