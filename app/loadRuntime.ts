import { onlineManager } from '@tanstack/react-query';

import { FREE_WINDOW_DAYS } from './model/access';
import { getToday } from './model/dates/calendarDate';
import { getLastDays } from './model/dates/dateRange';
import { getEvictionRank } from './queries/cache/evictionRank';
import { ResourceCache } from './queries/cache/resourceCache';
import { createQueryRuntime } from './queries/createQueryRuntime';
import type { QueryRuntime } from './queries/queryRuntime';
import type { Services } from './services/services';
import { showToast } from './services/toast';
import { loadStores } from './store/stores';
import type { UserData } from './store/storesContext';
import { UserStorage, type WriteErrorCause } from './store/userStorage';

/** The state that is built on the services at launch. */
export interface Runtime {
  userData: UserData;
  queryRuntime: QueryRuntime;
}

const WRITE_ERROR_ADVICE: Record<WriteErrorCause, string> = {
  locked: 'Restart Backbench, or update it.',
  storage: 'Check that your device has free space.',
};

/** The app writes these by itself, so their failure is no change of the user's. */
const AUTOMATIC_KEYS = ['user/entitlement', 'user/visits'];

function reportWriteError(key: string, cause: WriteErrorCause): void {
  if (!AUTOMATIC_KEYS.includes(key))
    showToast(`That change could not be saved. ${WRITE_ERROR_ADVICE[cause]}`, 'error');
}

/** Reads everything that the first screen needs from the device. Makes no request. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const userStorage = new UserStorage(services.storage, reportWriteError);
  const cache = new ResourceCache(services.storage, (): ((key: string) => number) => {
    const myMpId = stores.myMp.getState().myMp?.member.id;
    const bookmarkIds = stores.bookmarks.getState().members.map(({ id }) => id);
    const { startDate } = getLastDays(FREE_WINDOW_DAYS, getToday());
    return (key) => getEvictionRank(key, myMpId, bookmarkIds, startDate);
  });
  const [stores, isOnline] = await Promise.all([
    loadStores(userStorage),
    services.connectivity.getIsOnline(),
    cache.load(),
  ]);
  onlineManager.setOnline(isOnline);
  return { userData: { stores, userStorage }, queryRuntime: createQueryRuntime(services, cache) };
}
