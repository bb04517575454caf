import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, use } from 'react';

import { createQueryClient } from '@/queries/cache/cachedQuery';
import { ResourceCache } from '@/queries/cache/resourceCache';
import { createResources, isRecentActivityKey, type Resources } from '@/queries/resources';
import { loadStores, type Stores } from '@/store/stores';
import type { Services } from './services';
import { showToast } from './toast';

/** The services, and the state that is built on them at launch. */
export interface Runtime extends Services {
  stores: Stores;
  cache: ResourceCache;
  resources: Resources;
  queryClient: QueryClient;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

/** Reads everything that the first screen needs from the device. Makes no request. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const cache = new ResourceCache(services.storage, (key): boolean => {
    const { myMp } = stores.myMp.getState();
    return myMp !== null && isRecentActivityKey(key, myMp.member.id);
  });
  const [stores, isOnline] = await Promise.all([
    loadStores(services.storage, () =>
      showToast('That change could not be saved. Check that your device has free space.', 'error'),
    ),
    services.connectivity.getIsOnline(),
    cache.load(),
  ]);
  onlineManager.setOnline(isOnline);

  const resources = createResources(services.parliamentApi);
  return { ...services, stores, cache, resources, queryClient: createQueryClient() };
}

/** Deletes every copy of Parliament's data. User data stays. */
export async function clearSavedData({ cache, queryClient }: Runtime): Promise<void> {
  queryClient.clear();
  await Promise.all([cache.clear(), Image.clearDiskCache()]);
}
