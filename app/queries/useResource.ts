import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/services/runtime';
import { useIsOnline } from '@/services/useIsOnline';
import { createCachedQuery, type Resource } from './cache/cachedQuery';
import type { Resources } from './resources';

export interface ResourceState<Data> {
  /** Saved data stays here when a refresh fails. */
  data: Data | undefined;
  fetchedAt: number | null;
  /** `loading` and `offline` mean that there is no data. */
  status: 'loading' | 'ready' | 'failed' | 'offline';
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** With `isFetchEnabled` false, it reads saved data and makes no request. */
export function useResource<Data>(
  selectResource: (resources: Resources) => Resource<Data>,
  isFetchEnabled = true,
): ResourceState<Data> {
  const { cache, resources } = useRuntime();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    ...createCachedQuery(cache, selectResource(resources)),
    enabled: isFetchEnabled,
  });

  const hasData = data !== undefined;
  const status = getLoadStatus({ hasData, isOnline, hasFailed: error !== null && !isFetching });
  return { data, fetchedAt: hasData ? dataUpdatedAt : null, status, error, refetch };
}

/** Offline outranks a failure: the banner explains it, and reconnecting retries. */
export function getLoadStatus({
  hasData,
  isOnline,
  hasFailed,
}: Record<'hasData' | 'isOnline' | 'hasFailed', boolean>): ResourceState<unknown>['status'] {
  if (isOnline && hasFailed) return 'failed';
  if (hasData) return 'ready';
  return isOnline ? 'loading' : 'offline';
}
