/** Fixes today's date as 15 January 2027 in each test of the calling file. */
export function installFixedClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 15, 12) }));
  afterEach(() => jest.useRealTimers());
}
