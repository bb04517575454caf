import type { StateStorage } from 'zustand/middleware';

import { type Entitlement, FREE_ENTITLEMENT, hasExpired } from '@/model/entitlement';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export interface EntitlementState {
  /** The last entitlement that the store reported, which applies while it is unreachable. */
  entitlement: Entitlement;
  setEntitlement: (entitlement: Entitlement) => void;
  applyExpiry: () => void;
}

export function createEntitlementStore(storage: StateStorage): PersistedStore<EntitlementState> {
  return createPersistedStore<EntitlementState>({ name: 'entitlement', storage }, (set, get) => ({
    entitlement: FREE_ENTITLEMENT,
    setEntitlement: (entitlement) =>
      set({ entitlement: hasExpired(entitlement, Date.now()) ? FREE_ENTITLEMENT : entitlement }),
    applyExpiry: () => {
      if (hasExpired(get().entitlement, Date.now())) set({ entitlement: FREE_ENTITLEMENT });
    },
  }));
}
