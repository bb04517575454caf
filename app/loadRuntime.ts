import { onlineManager } from '@tanstack/react-query';

import { ResourceCache } from './queries/cache/resourceCache';
import { isRecentActivityKey } from './queries/feed/activityPage';
import { createQueryRuntime, type QueryRuntime } from './queries/queryRuntime';
import type { Services } from './services/services';
import { showToast } from './services/toast';
import { loadStores, type Stores } from './store/stores';

/** The state that is built on the services at launch. */
export interface Runtime {
  stores: Stores;
  queryRuntime: QueryRuntime;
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
  return { stores, queryRuntime: createQueryRuntime(services, cache) };
}
