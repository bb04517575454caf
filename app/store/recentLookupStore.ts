import * as v from '@badrap/valita';
import { useStore } from 'zustand';

import {
  getLookupId,
  type Lookup,
  type LookupMatch,
  type SavedLookup,
} from '@/model/member/lookup';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useStores } from './storesContext';
import type { UserStorage } from './userStorage';

const MAX_LOOKUP_COUNT = 10;

export interface RecentLookupState {
  /** Newest first. */
  lookups: SavedLookup[];
  addLookup: (lookup: Lookup, certainMatch: LookupMatch | null) => void;
  removeLookup: (lookupId: string) => void;
  removePostcodes: () => void;
  clearLookups: () => void;
}

const schema = v.object({
  lookups: v.array(
    v.object({
      id: v.string(),
      kind: v.union(v.literal('postcode'), v.literal('name'), v.literal('constituency')),
      query: v.string(),
      memberId: v.number().nullable(),
      memberName: v.string().nullable(),
      vacantSeatName: v.string().nullable(),
      createdAt: v.number(),
    }),
  ),
});

function addVacantSeatNames(state: unknown): unknown {
  const { lookups } = v
    .object({ lookups: v.array(v.record(v.unknown())) })
    .parse(state, { mode: 'strip' });
  return { lookups: lookups.map((lookup) => ({ ...lookup, vacantSeatName: null })) };
}

export function createRecentLookupStore(storage: UserStorage): PersistedStore<RecentLookupState> {
  return createPersistedStore<RecentLookupState>(
    { name: 'lookups', schema, storage, migrations: [addVacantSeatNames] },
    (set, get) => ({
      lookups: [],
      addLookup: ({ kind, query }, certainMatch) => {
        const added: SavedLookup = {
          id: getLookupId({ kind, query }),
          kind,
          query,
          memberId: certainMatch?.member?.id ?? null,
          memberName: certainMatch?.member?.displayName ?? null,
          vacantSeatName: certainMatch?.vacantSeatName ?? null,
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
