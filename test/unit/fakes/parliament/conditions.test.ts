import { createFakeParliament } from '../../../fakes/parliament/createFakeParliament';

const BILL_TYPES_URL = 'https://bills-api.parliament.uk/api/v1/BillTypes';

let parliament;

beforeEach(() => {
  jest.useFakeTimers();
  parliament = createFakeParliament();
});

afterEach(() => {
  jest.useRealTimers();
});

async function fetchStatus() {
  return (await parliament.fetch(BILL_TYPES_URL)).status;
}

it.each([
  { input: 'normal', expected: 200 },
  { input: 'rateLimited', expected: 429 },
  { input: 'error', expected: 503 },
])('answers $expected without a timer under the $input condition', async ({ input, expected }) => {
  parliament.setCondition(input);

  expect(await fetchStatus()).toBe(expected);
});

it('rejects with a TypeError when offline', async () => {
  parliament.setCondition('offline');

  await expect(fetchStatus()).rejects.toThrow(TypeError);
});

it.each([
  { input: 2999, expected: 0 },
  { input: 3000, expected: 1 },
])('has $expected slow responses after $input ms', async ({ input, expected }) => {
  const onResponse = jest.fn();
  parliament.setCondition('slow');

  fetchStatus().then(onResponse);
  await jest.advanceTimersByTimeAsync(input);

  expect(onResponse).toHaveBeenCalledTimes(expected);
});

it('applies the latest rule until its count is used', async () => {
  parliament.addRule({ match: /BillTypes/, response: { status: 500, body: '' } });
  parliament.addRule({ match: /BillTypes/, count: 1, response: { status: 429, body: '' } });

  expect([await fetchStatus(), await fetchStatus()]).toEqual([429, 500]);
});

it('rejects a delayed request when its signal aborts', async () => {
  const controller = new AbortController();
  parliament.addRule({ match: /BillTypes/, delayMs: Infinity });

  const response = parliament.fetch(BILL_TYPES_URL, { signal: controller.signal });
  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});
