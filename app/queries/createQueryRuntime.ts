import { onlineManager, QueryClient } from '@tanstack/react-query';

import type { ParliamentApi } from '@/api/parliamentApi';
import { RequestError } from '@/model/requestError';
import type { Services } from '@/services/services';
import type { ResourceCache } from './cache/resourceCache';
import { FeedRegistry } from './feed/FeedRegistry';
import { UNUSED_DATA_TIMEOUT_MS } from './lifetimes';
import type { QueryRuntime } from './queryRuntime';

export function createQueryRuntime(
  { parliamentApi, connectivity }: Services,
  cache: ResourceCache,
): QueryRuntime {
  // The device can report offline wrongly, so a request is always attempted.
  async function callApi<Data>(call: (api: ParliamentApi) => Promise<Data>): Promise<Data> {
    try {
      const data = await call(parliamentApi);
      onlineManager.setOnline(true);
      return data;
    } catch (error) {
      const isUnreachable =
        error instanceof RequestError && ['network', 'timeout'].includes(error.failure.kind);
      if (isUnreachable) onlineManager.setOnline(await connectivity.getIsOnline());
      throw error;
    }
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      // fetchJson owns the backoff, and the user retries a failure.
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: UNUSED_DATA_TIMEOUT_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const runtime: QueryRuntime = {
    callApi,
    cache,
    queryClient,
    feeds: new FeedRegistry(() => runtime),
  };
  return runtime;
}
