/** Covers the small backward steps of a clock that is synchronised with the network. */
export const CLOCK_TOLERANCE_MS = 60_000;

/** True for a timestamp taken while the device's clock was ahead. Its real time is unknown. */
export function isFutureTime(timestamp: number, now: number): boolean {
  return timestamp > now + CLOCK_TOLERANCE_MS;
}
