import { onlineManager, QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext } from 'react';

import type { ParliamentApi } from '@/api/parliamentApi';
import { RequestError } from '@/model/requestError';
import type { Services } from '@/services/services';
import { useRequiredContext } from '@/services/useRequiredContext';
import type { ResourceCache } from './cache/resourceCache';
import { FeedRegistry } from './feed/FeedRegistry';
import { UNUSED_DATA_TIMEOUT_MS } from './lifetimes';

/** What every query shares. */
export interface QueryRuntime {
  /** The only way to reach Parliament, so that the result of each call corrects the online state. */
  callApi: <Data>(call: (api: ParliamentApi) => Promise<Data>) => Promise<Data>;
  cache: ResourceCache;
  queryClient: QueryClient;
  feeds: FeedRegistry;
}

export const QueryRuntimeContext = createContext<QueryRuntime | null>(null);

export function useQueryRuntime(): QueryRuntime {
  return useRequiredContext(QueryRuntimeContext, 'QueryRuntimeContext');
}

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

/** Deletes every copy of Parliament's data. User data stays. */
export async function clearSavedData({ cache, queryClient, feeds }: QueryRuntime): Promise<void> {
  feeds.clear();
  queryClient.clear();
  await Promise.all([cache.clear(), Image.clearDiskCache()]);
}
