import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/services/useIsOnline';
import { useQueryRuntime } from './queryRuntime';
import { createResourceQuery, type DerivedResource, type Resource } from './resource';

export type LoadStatus = 'loading' | 'ready' | 'failed' | 'offline';

export interface ResourceState<Data> {
  /** Saved data stays here when a refresh fails. */
  data: Data | undefined;
  fetchedAt: number | null;
  /** `loading` and `offline` mean that there is no data. */
  status: LoadStatus;
  error: Error | null;
  /** Whether the data has outlived its lifetime. Always false while fetching is disabled. */
  isStale: boolean;
  refetch: () => Promise<unknown>;
}

export interface ResourceOptions {
  /** False reads the saved copy and makes no request. */
  isFetchEnabled?: boolean;
}

/** The base of the named query hooks. Screens call those. */
export function useResource<Data>(
  resource: Resource<Data> | DerivedResource<Data>,
  { isFetchEnabled = true }: ResourceOptions = {},
): ResourceState<Data> {
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isFetching, isStale, refetch } = useQuery({
    ...createResourceQuery(useQueryRuntime(), resource),
    enabled: isFetchEnabled,
  });
  const hasData = data !== undefined;

  function getStatus(): LoadStatus {
    // Offline outranks a failure: the banner explains it, and reconnecting retries.
    if (isOnline && error !== null && !isFetching) return 'failed';
    if (hasData) return 'ready';
    return isOnline || isFetching ? 'loading' : 'offline';
  }

  return {
    data,
    fetchedAt: hasData ? dataUpdatedAt : null,
    status: getStatus(),
    error,
    isStale,
    refetch,
  };
}
