import type { StateStorage } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { type BookmarkState, createBookmarkStore } from './bookmarkStore';
import type { PersistedStore } from './createPersistedStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createMyMpStore, type MyMpState } from './myMpStore';
import { createPreferenceStore, type PreferenceState } from './preferenceStore';
import { createRecentLookupStore, type RecentLookupState } from './recentLookupStore';
import { createVisitStore, type VisitState } from './visitStore';

export type Stores = {
  myMp: PersistedStore<MyMpState>;
  recentLookups: PersistedStore<RecentLookupState>;
  bookmarks: PersistedStore<BookmarkState>;
  visits: PersistedStore<VisitState>;
  preferences: PersistedStore<PreferenceState>;
  entitlement: PersistedStore<EntitlementState>;
};

export async function loadStores(
  storage: KeyValueStorage,
  onWriteError: () => void,
): Promise<Stores> {
  const stateStorage: StateStorage = {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(onWriteError),
    removeItem: (key) => storage.multiRemove([key]).catch(onWriteError),
  };
  const stores: Stores = {
    myMp: createMyMpStore(stateStorage),
    recentLookups: createRecentLookupStore(stateStorage),
    bookmarks: createBookmarkStore(stateStorage),
    visits: createVisitStore(stateStorage),
    preferences: createPreferenceStore(stateStorage),
    entitlement: createEntitlementStore(stateStorage),
  };
  await Promise.all(Object.values(stores).map((store) => store.persist.rehydrate()));
  return stores;
}
