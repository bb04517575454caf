import { createParliamentApi } from '@/api/createParliamentApi';
import type { ParliamentApi } from '@/api/parliamentApi';
import { createSampleDataset } from './createSampleDataset';
import type { Dataset } from './dataset';
import { handleRequest } from './handlers/handleRequest';
import type { FakeResponse } from './handlers/route';
import { findMember } from './membership';
import { createPortraitUrl } from './portraits/drawPortrait';

export type Condition = 'normal' | 'slow' | 'offline' | 'rateLimited' | 'error';

export interface Rule {
  /** Tested against the whole URL. */
  match: RegExp;
  /** The number of requests that the rule applies to. Unlimited by default. */
  count?: number;
  /** `Infinity` never answers. */
  delayMs?: number;
  response?: FakeResponse;
}

export interface RecordedRequest {
  url: URL;
  headers: Headers;
  /** Milliseconds since the epoch. */
  startedAt: number;
}

export interface FakeParliament {
  /** The real data module over `fetch`, with drawn portraits. */
  api: ParliamentApi;
  fetch(url: string, init?: RequestInit): Promise<Response>;
  dataset: Dataset;
  /** In call order, including requests that failed. */
  requests: RecordedRequest[];
  setCondition(condition: Condition): void;
  /** The latest matching rule applies, and its fields override the condition unless `offline`. */
  addRule(rule: Rule): void;
  clearRules(): void;
}

// Fails to load, as the real thumbnail of a member without a photo does.
const MISSING_IMAGE_URL = 'data:image/png;base64,';

const CONDITION_EFFECTS: Record<Condition, Pick<Rule, 'delayMs' | 'response'>> = {
  normal: {},
  offline: {},
  slow: { delayMs: 3000 },
  rateLimited: { response: { status: 429, body: '' } },
  error: {
    response: {
      status: 503,
      body: '<html><body><h1>Service Unavailable</h1></body></html>',
      contentType: 'text/html',
    },
  },
};

// Hermes has no DOMException.
function createAbortError(): Error {
  return Object.assign(new Error('The request was aborted'), { name: 'AbortError' });
}

function waitForDelay(delayMs: number, signal: AbortSignal | null | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(createAbortError());
    });
  });
}

export function createFakeParliament({
  dataset = createSampleDataset(),
}: { dataset?: Dataset } = {}): FakeParliament {
  const requests: RecordedRequest[] = [];
  let condition: Condition = 'normal';
  // Newest first.
  let rules: (Rule & { count: number })[] = [];

  function consumeRule(url: string): Rule | undefined {
    const rule = rules.find(({ match, count }) => count > 0 && url.search(match) !== -1);
    if (rule) rule.count -= 1;
    return rule;
  }

  async function fetch(url: string, init: RequestInit = {}): Promise<Response> {
    if (init.signal?.aborted) throw createAbortError();
    const parsedUrl = new URL(url);
    requests.push({ url: parsedUrl, headers: new Headers(init.headers), startedAt: Date.now() });
    if (condition === 'offline') throw new TypeError('Network request failed');

    const { delayMs = 0, response } = { ...CONDITION_EFFECTS[condition], ...consumeRule(url) };
    if (delayMs > 0) await waitForDelay(delayMs, init.signal);
    const {
      status,
      body,
      contentType = 'text/plain',
    } = response ?? handleRequest(dataset, parsedUrl);
    return new Response(body, { status, headers: { 'Content-Type': contentType } });
  }

  function getPortraitUrl(memberId: number): string {
    return findMember(dataset, memberId)?.hasPhoto
      ? createPortraitUrl(memberId)
      : MISSING_IMAGE_URL;
  }

  return {
    api: createParliamentApi({ fetch, getPortraitUrl }),
    fetch,
    dataset,
    requests,
    setCondition(nextCondition) {
      condition = nextCondition;
    },
    addRule(rule) {
      rules.unshift({ ...rule, count: rule.count ?? Infinity });
    },
    clearRules() {
      rules = [];
    },
  };
}
