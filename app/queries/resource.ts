import { throwIfAborted } from '@/api/http/abort';
import type { ParliamentApi } from '@/api/parliamentApi';
import { isFutureTime } from '@/model/dates/timestamp';
import type { ResourceCache } from './cache/resourceCache';
import { ACTIVITY_TTL_HOURS, HOUR_MS, PROFILE_TTL_HOURS } from './lifetimes';
import type { QueryRuntime } from './queryRuntime';

interface CachePolicy<Data> {
  key: string;
  /** A function gives a lifetime that depends on the response. */
  ttlHours: number | ((data: Data) => number);
  /** False keeps the resource in memory only: for a large body, or a key that holds typed text. */
  isPersisted?: boolean;
}

/** Something fetched from Parliament, with its cache key and lifetime. */
export interface Resource<Data> extends CachePolicy<Data> {
  fetchData: (api: ParliamentApi, signal: AbortSignal) => Promise<Data>;
}

/** Computed from other resources. It can resolve with no request, so it leaves the online state. */
export interface DerivedResource<Data> extends CachePolicy<Data> {
  deriveData: (fetchSource: FetchSource) => Promise<Data>;
}

export type FetchSource = <Data>(source: Resource<Data>) => Promise<Data>;

export interface ResourceQuery<Data> {
  queryKey: string[];
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
  staleTime: (query: { state: { data: Data | undefined; dataUpdatedAt: number } }) => number;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: () => number | undefined;
}

/** A part of a member's profile, which the cache evicts after item details. */
export function defineProfileResource<Data>(
  memberId: number,
  name: string,
  fetchData: Resource<Data>['fetchData'],
): Resource<Data> {
  return { key: `profile/${memberId}/${name}`, ttlHours: PROFILE_TTL_HOURS, fetchData };
}

/** A resource with the lifetime of activity. */
export function defineDetailResource<Data>(
  key: string,
  fetchData: Resource<Data>['fetchData'],
): Resource<Data> {
  return { key, ttlHours: ACTIVITY_TTL_HOURS, fetchData };
}

/** Query options that start from the saved copy and save each successful fetch. */
export function createResourceQuery<Data>(
  runtime: QueryRuntime,
  resource: Resource<Data> | DerivedResource<Data>,
): ResourceQuery<Data> {
  const { cache } = runtime;
  return {
    queryKey: getQueryKey(resource),
    queryFn: async ({ signal }) => {
      const data = await loadData(runtime, resource, signal);
      saveResource(cache, resource, data, Date.now());
      return data;
    },
    staleTime: ({ state: { data, dataUpdatedAt } }) => {
      // The stale time counts from the fetch time, so only a negative one expires a future fetch.
      if (data === undefined || isFutureTime(dataUpdatedAt, Date.now())) return -Infinity;
      return getTtlHours(resource, data) * HOUR_MS;
    },
    initialData: () => cache.read<Data>(resource.key),
    initialDataUpdatedAt: () => cache.getFetchTime(resource.key),
  };
}

/** Returns the saved copy while it is fresh, and otherwise fetches. */
export function fetchResource<Data>(
  runtime: QueryRuntime,
  resource: Resource<Data>,
): Promise<Data> {
  return runtime.queryClient.fetchQuery(createResourceQuery(runtime, resource));
}

/** Fetches whatever the age of the saved copy, or joins a request that is running. */
export function refetchResource<Data>(
  runtime: QueryRuntime,
  resource: Resource<Data>,
): Promise<Data> {
  return runtime.queryClient.fetchQuery({
    ...createResourceQuery(runtime, resource),
    staleTime: -Infinity,
  });
}

/** Returns the data in memory or the saved copy, whatever its age, without a request. */
export function readResource<Data>(
  { cache, queryClient }: QueryRuntime,
  resource: Resource<Data>,
): Data | undefined {
  return queryClient.getQueryData<Data>(getQueryKey(resource)) ?? cache.read<Data>(resource.key);
}

/** Stores `data` that arrived in another response, as if `resource` had been fetched. */
export function writeResource<Data>(
  { cache, queryClient }: QueryRuntime,
  resource: Resource<Data>,
  data: Data,
  fetchedAt: number,
): void {
  queryClient.setQueryData<Data>(getQueryKey(resource), () => data, { updatedAt: fetchedAt });
  saveResource(cache, resource, data, fetchedAt);
}

function loadData<Data>(
  runtime: QueryRuntime,
  resource: Resource<Data> | DerivedResource<Data>,
  signal: AbortSignal,
): Promise<Data> {
  if ('fetchData' in resource) return runtime.callApi((api) => resource.fetchData(api, signal));
  // Other queries can share a source's request, so an abort only prevents the next one.
  return resource.deriveData(async (source) => {
    throwIfAborted(signal);
    return fetchResource(runtime, source);
  });
}

function getQueryKey({ key }: { key: string }): string[] {
  return key.split('/');
}

function getTtlHours<Data>({ ttlHours }: CachePolicy<Data>, data: Data): number {
  return typeof ttlHours === 'number' ? ttlHours : ttlHours(data);
}

function saveResource<Data>(
  cache: ResourceCache,
  resource: CachePolicy<Data>,
  data: Data,
  fetchedAt: number,
): void {
  if (resource.isPersisted === false) return;
  const ttlHours = getTtlHours(resource, data);
  cache.write({ key: resource.key, json: JSON.stringify(data), fetchedAt, ttlHours });
}
