import { isFutureTime } from '@/model/dates/timestamp';

export const HOUR_MS = 3_600_000;

export const PROFILE_TTL_HOURS = 24;
export const ACTIVITY_TTL_HOURS = 6;

/** How long data that no screen reads stays in memory. */
export const UNUSED_DATA_TIMEOUT_MS = HOUR_MS / 2;

/** Whether activity that was fetched at `fetchedAt` has outlived its lifetime. */
export function isActivityStale(fetchedAt: number, now: number): boolean {
  return isFutureTime(fetchedAt, now) || now - fetchedAt >= ACTIVITY_TTL_HOURS * HOUR_MS;
}
