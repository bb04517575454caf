import { addCalendarDays, getToday } from '@/model/dates/calendarDate';
import type { Debate } from '@/model/debate/debate';
import { RequestError } from '@/model/requestError';
import { ACTIVITY_TTL_HOURS } from './lifetimes';
import type { Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

const PROVISIONAL_TTL_HOURS = 0.25;

/** Hansard adds to a debate through the day, and replaces it overnight. */
function getTtlHours({ date }: Debate): number {
  return date >= addCalendarDays(getToday(), -1) ? PROVISIONAL_TTL_HOURS : ACTIVITY_TTL_HOURS;
}

/** A debate reaches 700 KB, so it stays in memory and is never saved. */
export function defineDebate(debateId: string): Resource<Debate> {
  return {
    key: `debate/${debateId.toUpperCase()}`,
    ttlHours: getTtlHours,
    isPersisted: false,
    fetchData: (api, signal) => api.getDebate(debateId, signal),
  };
}

export function useDebate(debateId: string, options?: ResourceOptions): ResourceState<Debate> {
  return useResource(defineDebate(debateId), options);
}

/** Whether Hansard no longer knows the debate's id. A retry cannot help. */
export function isUnknownDebateError(error: Error | null): boolean {
  return (
    error instanceof RequestError &&
    error.failure.kind === 'httpStatus' &&
    error.failure.status === 404
  );
}
