import { act } from '@testing-library/react-native';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// A response, its render and the request that the render starts each take a turn of the event loop.
const FLUSH_TURN_COUNT = 25;

/** Lets everything finish that needs no delay. */
export async function flushPendingWork(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushPendingWork();
}
