export const HOUR_MS = 3_600_000;

export const PROFILE_TTL_HOURS = 24;
export const ACTIVITY_TTL_HOURS = 6;

/** How long data that no screen reads stays in memory. */
export const UNUSED_DATA_TIMEOUT_MS = HOUR_MS / 2;
