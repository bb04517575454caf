import type { Debate } from '@/model/debate/debate';
import { ACTIVITY_TTL_HOURS } from './lifetimes';
import type { Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

/** A debate reaches 700 KB, so it stays in memory and is never saved. */
export function defineDebate(debateId: string): Resource<Debate> {
  return {
    key: `debate/${debateId.toUpperCase()}`,
    ttlHours: ACTIVITY_TTL_HOURS,
    isPersisted: false,
    fetchData: (api, signal) => api.getDebate(debateId, signal),
  };
}

export function useDebate(debateId: string, options?: ResourceOptions): ResourceState<Debate> {
  return useResource(defineDebate(debateId), options);
}
