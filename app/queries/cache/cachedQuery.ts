import { QueryClient } from '@tanstack/react-query';

import type { ResourceCache } from './resourceCache';

export const PROFILE_TTL_HOURS = 24;
export const ACTIVITY_TTL_HOURS = 6;

const HOUR_MS = 3_600_000;

/** Something fetched from Parliament, with its cache key and lifetime. */
export interface Resource<Data> {
  key: string;
  ttlHours: number;
  /** False keeps the resource in memory only, for keys that hold text that the user typed. */
  isPersisted?: boolean;
  fetchData: (signal: AbortSignal) => Promise<Data>;
}

export interface CachedQuery<Data> {
  queryKey: string[];
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
  staleTime: number;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: () => number | undefined;
}

export function createQueryClient(): QueryClient {
  // fetchJson owns the backoff, and a failure is retried by the user.
  return new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: HOUR_MS / 2 } } });
}

export function saveResource<Data>(
  cache: ResourceCache,
  { key, ttlHours, isPersisted = true }: Resource<Data>,
  data: Data,
  fetchedAt: number,
): void {
  if (isPersisted) cache.write({ key, json: JSON.stringify(data), fetchedAt, ttlHours });
}

/** Query options that start from the saved copy and save each successful fetch. */
export function createCachedQuery<Data>(
  cache: ResourceCache,
  resource: Resource<Data>,
): CachedQuery<Data> {
  return {
    queryKey: resource.key.split('/'),
    queryFn: async ({ signal }) => {
      const data = await resource.fetchData(signal);
      saveResource(cache, resource, data, Date.now());
      return data;
    },
    staleTime: resource.ttlHours * HOUR_MS,
    initialData: () => cache.read<Data>(resource.key),
    initialDataUpdatedAt: () => cache.getFetchTime(resource.key),
  };
}

/** Returns a query's data from memory or from the saved copy, without a request. */
export function readQueryData<Data>(
  queryClient: QueryClient,
  query: CachedQuery<Data>,
): Data | undefined {
  const options = queryClient.defaultQueryOptions<Data>(query);
  return queryClient.getQueryCache().build(queryClient, options).state.data;
}
