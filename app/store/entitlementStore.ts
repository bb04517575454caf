import * as v from 'valibot';
import { useStore } from 'zustand';

import { type Entitlement, FREE_ENTITLEMENT, hasExpired } from '@/model/entitlement';
import {
  createPersistedStore,
  type PersistedStore,
  type UserStorage,
} from './createPersistedStore';
import { useStores } from './storesContext';

export interface EntitlementState {
  /** The last entitlement that the store reported, which applies while it is unreachable. */
  entitlement: Entitlement;
  setEntitlement: (entitlement: Entitlement) => void;
  applyExpiry: () => void;
}

const schema = v.object({
  entitlement: v.object({
    level: v.picklist(['free', 'oneOff', 'annual']),
    expiresAt: v.nullable(v.number()),
    source: v.picklist(['store', 'restored']),
  }),
});

export function createEntitlementStore(storage: UserStorage): PersistedStore<EntitlementState> {
  return createPersistedStore<EntitlementState>(
    { name: 'entitlement', schema, storage },
    (set, get) => ({
      entitlement: FREE_ENTITLEMENT,
      setEntitlement: (entitlement) =>
        set({ entitlement: hasExpired(entitlement, Date.now()) ? FREE_ENTITLEMENT : entitlement }),
      applyExpiry: () => {
        if (hasExpired(get().entitlement, Date.now())) set({ entitlement: FREE_ENTITLEMENT });
      },
    }),
  );
}

export function useEntitlement(): Entitlement {
  return useEntitlementStore().entitlement;
}

export function useEntitlementStore(): EntitlementState {
  return useStore(useStores().entitlement);
}
