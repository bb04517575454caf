import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext } from 'react';

import type { ParliamentApi } from '@/api/parliamentApi';
import { useRequiredContext } from '@/services/useRequiredContext';
import type { ResourceCache } from './cache/resourceCache';
import type { FeedRegistry } from './feed/FeedRegistry';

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

/** Deletes every copy of Parliament's data. User data stays. */
export async function clearSavedData({ cache, queryClient, feeds }: QueryRuntime): Promise<void> {
  feeds.clear();
  queryClient.clear();
  await Promise.all([cache.clear(), Image.clearDiskCache()]);
}
