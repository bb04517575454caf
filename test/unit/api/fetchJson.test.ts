import * as v from '@badrap/valita';

import { createFetchJson } from '@/api/http/fetchJson';
import { installFixedClock } from './fixedClock';

const REQUEST = {
  host: 'api.example.org',
  path: '/search',
  query: { text: 'ZZ1 1ZZ', omitted: undefined },
  schema: v.object({ count: v.number() }),
};

const respondWith =
  (body, status = 200) =>
  async () =>
    new Response(body, { status });
const respondWithCount = respondWith('{"count":1}');
const neverRespond = () => new Promise(() => undefined);
const respondAfter = (delayMs) => () =>
  new Promise((resolve) => setTimeout(() => resolve(respondWithCount()), delayMs));

/** Resolves to the body or the error, so that a rejection is handled while timers advance. */
function startRequest(fetchJson, signal, request = REQUEST) {
  return fetchJson(request, signal).catch((error) => error);
}

installFixedClock();

it('returns the validated body', async () => {
  expect(await createFetchJson(respondWithCount)(REQUEST)).toEqual({ count: 1 });
});

it('omits credentials and undefined parameters', async () => {
  const fetch = jest.fn(respondWithCount);

  await createFetchJson(fetch)(REQUEST);

  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.org/search?text=ZZ1+1ZZ',
    expect.objectContaining({ credentials: 'omit' }),
  );
});

it('keeps URL syntax in a parameter as text', async () => {
  const fetch = jest.fn(respondWithCount);

  await createFetchJson(fetch)({ ...REQUEST, query: { text: 'a&take=1#+%\uD83D' } });

  expect([...new URL(fetch.mock.calls[0][0]).searchParams]).toEqual([
    ['text', 'a&take=1#+%\uFFFD'],
  ]);
});

describe.each([
  ['a 503', respondWith('ZZ1 1ZZ', 503), { kind: 'httpStatus', status: 503 }],
  ['an HTML page', respondWith('<html>ZZ1 1ZZ</html>'), { kind: 'malformedBody' }],
  ['truncated JSON', respondWith('{"count":"ZZ1 1ZZ'), { kind: 'malformedBody' }],
  ['an empty body', respondWith(''), { kind: 'malformedBody' }],
  ['a wrong shape', respondWith('{"count":"ZZ1 1ZZ"}'), { kind: 'malformedBody' }],
  ['a network error', (url) => Promise.reject(new TypeError(url)), { kind: 'network' }],
])('%s', (_name, fetch, expected) => {
  it('is a typed failure', async () => {
    expect((await startRequest(createFetchJson(fetch))).failure).toEqual(expected);
  });

  it('leaves the query and the body out of the error', async () => {
    const error = await startRequest(createFetchJson(fetch));

    expect(JSON.stringify([error, error.message, error.stack, `${error.cause}`])).not.toContain(
      'ZZ1',
    );
  });
});

describe('timeout', () => {
  it.each([
    ['headers', neverRespond],
    ['body', async () => ({ status: 200, text: neverRespond })],
  ])('fails after 15 seconds without the %s', async (_name, fetch) => {
    const result = startRequest(createFetchJson(fetch));

    await jest.advanceTimersByTimeAsync(15_000);

    expect((await result).failure).toEqual({ kind: 'timeout' });
  });

  it('excludes the time in the queue', async () => {
    const fetchJson = createFetchJson(respondAfter(14_999));
    const results = Array.from({ length: 5 }, () => startRequest(fetchJson));

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await results[4]).toEqual({ count: 1 });
  });

  it('leaves no timer after a response', async () => {
    await createFetchJson(async () => ({ status: 200, text: async () => '{"count":1}' }))(REQUEST);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('status 429', () => {
  it('is retried after 2, 4 and 8 seconds and then fails', async () => {
    const startTime = Date.now();
    const requestTimes = [];
    const fetch = () => {
      requestTimes.push(Date.now() - startTime);
      return respondWith('', 429)();
    };
    const result = startRequest(createFetchJson(fetch));

    await jest.runAllTimersAsync();

    expect(requestTimes).toEqual([0, 2_000, 6_000, 14_000]);
    expect((await result).failure).toEqual({ kind: 'rateLimited' });
  });

  it('returns the body of a successful retry', async () => {
    const fetch = jest.fn(respondWithCount).mockImplementationOnce(respondWith('', 429));
    const result = startRequest(createFetchJson(fetch));

    await jest.advanceTimersByTimeAsync(2_000);

    expect(await result).toEqual({ count: 1 });
  });
});

it('runs four requests a host at a time', () => {
  const fetch = jest.fn(neverRespond);
  const fetchJson = createFetchJson(fetch);

  for (const host of 'aaaaaab') startRequest(fetchJson, undefined, { ...REQUEST, host });

  expect(fetch.mock.calls.map(([url]) => new URL(url).host).join('')).toBe('aaaab');
});

describe('cancellation', () => {
  it('aborts a running request', async () => {
    const fetch = jest.fn(neverRespond);
    const controller = new AbortController();
    const result = startRequest(createFetchJson(fetch), controller.signal);

    controller.abort();

    expect((await result).name).toBe('AbortError');
    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('never starts a queued request', async () => {
    const fetch = jest.fn(respondAfter(1_000));
    const fetchJson = createFetchJson(fetch);
    const controller = new AbortController();
    for (let index = 0; index < 4; index += 1) startRequest(fetchJson);
    const result = startRequest(fetchJson, controller.signal);

    controller.abort();

    expect((await result).name).toBe('AbortError');
    await jest.runAllTimersAsync();
    expect(fetch).toHaveBeenCalledTimes(4);
  });

  it('ends the backoff', async () => {
    const fetch = jest.fn(respondWith('', 429));
    const controller = new AbortController();
    const result = startRequest(createFetchJson(fetch), controller.signal);
    await jest.advanceTimersByTimeAsync(1_000);

    controller.abort();
    await jest.runAllTimersAsync();

    expect((await result).name).toBe('AbortError');
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});

it('pauses every request to a host after a 429, and none to another host', async () => {
  const fetch = jest.fn(respondWithCount).mockImplementationOnce(respondWith('', 429));
  const fetchJson = createFetchJson(fetch);
  void startRequest(fetchJson);
  await jest.advanceTimersByTimeAsync(1000);

  void startRequest(fetchJson);
  void startRequest(fetchJson, undefined, { ...REQUEST, host: 'other.example.org' });
  await jest.advanceTimersByTimeAsync(999);

  expect(fetch.mock.calls.map(([url]) => new URL(url).host)).toEqual([
    'api.example.org',
    'other.example.org',
  ]);
});
