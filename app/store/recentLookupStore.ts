import * as v from 'valibot';
import { useStore } from 'zustand';

import { getLookupId, type Lookup, type SavedLookup } from '@/model/member/lookup';
import type { Member } from '@/model/member/member';
import {
  createPersistedStore,
  type PersistedStore,
  type UserStorage,
} from './createPersistedStore';
import { useStores } from './storesContext';

const MAX_LOOKUP_COUNT = 10;

export interface RecentLookupState {
  /** Newest first. */
  lookups: SavedLookup[];
  addLookup: (lookup: Lookup, onlyMatch: Member | null) => void;
  removeLookup: (lookupId: string) => void;
  removePostcodes: () => void;
  clearLookups: () => void;
}

const schema = v.object({
  lookups: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(['postcode', 'name', 'constituency']),
      query: v.string(),
      memberId: v.nullable(v.number()),
      memberName: v.nullable(v.string()),
      createdAt: v.number(),
    }),
  ),
});

export function createRecentLookupStore(storage: UserStorage): PersistedStore<RecentLookupState> {
  return createPersistedStore<RecentLookupState>(
    { name: 'lookups', schema, storage },
    (set, get) => ({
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
      removeLookup: (lookupId) =>
        set({ lookups: get().lookups.filter(({ id }) => id !== lookupId) }),
      removePostcodes: () =>
        set({ lookups: get().lookups.filter(({ kind }) => kind !== 'postcode') }),
      clearLookups: () => set({ lookups: [] }),
    }),
  );
}

export function useRecentLookups(): RecentLookupState {
  return useStore(useStores().recentLookups);
}
