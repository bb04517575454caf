const getDeviceTime = Date.now;
let offsetMs = 0;

// The app and the fakes read the time only through `Date.now()`. Timers keep their real durations.
Date.now = () => getDeviceTime() + offsetMs;

export function advanceClock(hourCount: number): void {
  offsetMs += hourCount * 3_600_000;
}

export function resetClock(): void {
  offsetMs = 0;
}
