import { type BookmarkState, createBookmarkStore } from './bookmarkStore';
import type { PersistedStore } from './createPersistedStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createMyMpStore, type MyMpState } from './myMpStore';
import { createPreferenceStore, type PreferenceState } from './preferenceStore';
import { createRecentLookupStore, type RecentLookupState } from './recentLookupStore';
import type { UserStorage } from './userStorage';
import { createVisitStore, type VisitState } from './visitStore';

export type Stores = {
  myMp: PersistedStore<MyMpState>;
  recentLookups: PersistedStore<RecentLookupState>;
  bookmarks: PersistedStore<BookmarkState>;
  visits: PersistedStore<VisitState>;
  preferences: PersistedStore<PreferenceState>;
  entitlement: EntitlementStore;
};

export async function loadStores(userStorage: UserStorage): Promise<Stores> {
  const stores: Stores = {
    myMp: createMyMpStore(userStorage),
    recentLookups: createRecentLookupStore(userStorage),
    bookmarks: createBookmarkStore(userStorage),
    visits: createVisitStore(userStorage),
    preferences: createPreferenceStore(userStorage),
    entitlement: createEntitlementStore(userStorage),
  };
  await Promise.all(Object.values(stores).map((store) => store.persist.rehydrate()));
  return stores;
}
