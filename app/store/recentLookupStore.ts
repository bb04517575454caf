import type { StateStorage } from 'zustand/middleware';

import { getLookupId, type Lookup, type SavedLookup } from '@/model/member/lookup';
import type { Member } from '@/model/member/member';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const MAX_LOOKUP_COUNT = 10;

export interface RecentLookupState {
  /** Newest first. */
  lookups: SavedLookup[];
  addLookup: (lookup: Lookup, onlyMatch: Member | null) => void;
  removeLookup: (lookupId: string) => void;
  removePostcodes: () => void;
}

export function createRecentLookupStore(storage: StateStorage): PersistedStore<RecentLookupState> {
  return createPersistedStore<RecentLookupState>({ name: 'lookups', storage }, (set, get) => ({
    lookups: [],
    addLookup: ({ kind, query }, onlyMatch) => {
      const added: SavedLookup = {
        id: getLookupId({ kind, query }),
        kind,
        query,
        memberId: onlyMatch?.id ?? null,
        memberName: onlyMatch?.displayName ?? null,
        createdAt: Date.now(),
      };
      const others = get().lookups.filter(({ id }) => id !== added.id);
      set({ lookups: [added, ...others].slice(0, MAX_LOOKUP_COUNT) });
    },
    removeLookup: (lookupId) => set({ lookups: get().lookups.filter(({ id }) => id !== lookupId) }),
    removePostcodes: () =>
      set({ lookups: get().lookups.filter(({ kind }) => kind !== 'postcode') }),
  }));
}
