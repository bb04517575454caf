/** Covers the small backward steps of a clock that is synchronised with the network. */
export const CLOCK_TOLERANCE_MS = 60_000;

/** True for a timestamp taken while the device's clock was ahead. Its real time is unknown. */
export function isFutureTime(timestamp: number, now: number): boolean {
  return timestamp > now + CLOCK_TOLERANCE_MS;
}

/** Ignores missing timestamps, and returns null when there are none left. */
export function getEarliestTime(timestamps: (number | null | undefined)[]): number | null {
  const knownTimes = timestamps.flatMap((timestamp) => timestamp ?? []);
  return knownTimes.length > 0 ? Math.min(...knownTimes) : null;
}
