import type * as v from '@badrap/valita';

import { RequestError } from '@/model/requestError';
import { rejectOnAbort, throwIfAborted } from './abort';
import { createTaskQueue, type TaskQueue } from './taskQueue';

const REQUEST_TIMEOUT_MS = 15_000;
const RATE_LIMIT_RETRY_DELAYS_MS = [2_000, 4_000, 8_000];
const MAX_CONCURRENT_REQUESTS_PER_HOST = 4;

export type Fetch = (
  url: string,
  init: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'text'>>;

export type Query = Record<string, string | number | boolean | undefined>;

export interface JsonRequest<Body> {
  host: string;
  path: string;
  /** Parameters whose value is undefined are omitted. */
  query?: Query;
  headers?: Record<string, string>;
  schema: v.Type<Body>;
}

export type FetchJson = <Body>(request: JsonRequest<Body>, signal?: AbortSignal) => Promise<Body>;

/** `text` is empty unless the status is 2xx. */
interface TextResponse {
  status: number;
  text: string;
}

/**
 * Errors name only the host. They carry no `cause`, because platform errors and validation issues
 * can echo the URL or the body, and both can hold a postcode.
 */
export function createFetchJson(fetch: Fetch): FetchJson {
  const queuesByHost = new Map<string, TaskQueue>();

  return async (request, signal) => {
    const queue =
      queuesByHost.get(request.host) ?? createTaskQueue(MAX_CONCURRENT_REQUESTS_PER_HOST);
    queuesByHost.set(request.host, queue);

    function sendRequest(retryDelayMs: number | undefined): Promise<TextResponse> {
      const response = queue.runTask(async () => {
        const textResponse = await fetchWithTimeout(fetch, request, signal);
        // A rate limit applies to the whole host, so every request to it waits for the retry.
        if (textResponse.status === 429 && retryDelayMs) queue.pauseFor(retryDelayMs);
        return textResponse;
      });
      return rejectOnAbort(response, signal);
    }

    for (let retryCount = 0; ; retryCount += 1) {
      const retryDelayMs = RATE_LIMIT_RETRY_DELAYS_MS[retryCount];
      const response = await sendRequest(retryDelayMs);
      if (response.status !== 429 || !retryDelayMs) return parseResponse(request, response);
    }
  };
}

export function createMalformedBodyError(host: string, problem: string): RequestError {
  return new RequestError({ kind: 'malformedBody' }, `Malformed body from ${host}: ${problem}`);
}

async function fetchWithTimeout(
  fetch: Fetch,
  request: JsonRequest<unknown>,
  signal: AbortSignal | undefined,
): Promise<TextResponse> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await rejectOnAbort(fetchText(fetch, request, controller.signal), controller.signal);
  } catch {
    throwIfAborted(signal);
    throw controller.signal.aborted
      ? new RequestError(
          { kind: 'timeout' },
          `No response from ${request.host} within ${REQUEST_TIMEOUT_MS} ms`,
        )
      : new RequestError({ kind: 'network' }, `Network request to ${request.host} failed`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

async function fetchText(
  fetch: Fetch,
  request: JsonRequest<unknown>,
  signal: AbortSignal,
): Promise<TextResponse> {
  const response = await fetch(buildUrl(request), {
    headers: { Accept: 'application/json', ...request.headers },
    credentials: 'omit',
    signal,
  });
  return { status: response.status, text: isSuccess(response.status) ? await response.text() : '' };
}

function buildUrl({ host, path, query = {} }: JsonRequest<unknown>): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, String(value));
  }
  const search = parameters.toString();
  return `https://${host}${path}${search && `?${search}`}`;
}

function isSuccess(status: number): boolean {
  return status >= 200 && status < 300;
}

function parseResponse<Body>({ host, schema }: JsonRequest<Body>, response: TextResponse): Body {
  const { status, text } = response;
  if (status === 429) {
    throw new RequestError({ kind: 'rateLimited' }, `HTTP status 429 from ${host} after retries`);
  }
  if (!isSuccess(status)) {
    const message = `Unexpected HTTP status ${status} from ${host}`;
    throw new RequestError({ kind: 'httpStatus', status }, message);
  }
  const result = schema.try(parseJson(host, text), { mode: 'strip' });
  if (!result.ok) throw createMalformedBodyError(host, 'schema validation failed');
  return result.value;
}

function parseJson(host: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createMalformedBodyError(host, 'invalid JSON');
  }
}
