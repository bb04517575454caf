import * as v from '@badrap/valita';
import { useStore } from 'zustand';

import type { PurchaseState, PurchaseTransition } from '@/billing/purchaseState';
import { PRODUCT_IDS } from '@/billing/storeProducts';
import { type Entitlement, FREE_ENTITLEMENT } from '@/model/entitlement';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { showPurchaseEventToast } from './purchaseToasts';
import { useStores } from './storesContext';
import type { UserStorage } from './userStorage';

export type EntitlementStore = PersistedStore<PurchaseState>;

const schema = v.object({
  entitlement: v.object({
    level: v.union(v.literal('free'), v.literal('oneOff'), v.literal('annual')),
    expiresAt: v.number().nullable(),
    source: v.union(v.literal('store'), v.literal('restored')),
  }),
  hasSubscription: v.boolean(),
  pendingPurchase: v
    .object({
      productId: v.union(...PRODUCT_IDS.map(v.literal)),
      status: v.union(
        v.literal('processing'),
        v.literal('unconfirmed'),
        v.literal('awaitingApproval'),
      ),
      expiresAt: v.number().nullable(),
    })
    .nullable(),
});

function addPurchaseFields(version1State: unknown): PurchaseState {
  const { entitlement } = schema.pick('entitlement').parse(version1State, { mode: 'strip' });
  return { entitlement, hasSubscription: entitlement.level === 'annual', pendingPurchase: null };
}

export function createEntitlementStore(storage: UserStorage): EntitlementStore {
  return createPersistedStore<PurchaseState>(
    { name: 'entitlement', schema, storage, migrations: [addPurchaseFields] },
    () => ({ entitlement: FREE_ENTITLEMENT, hasSubscription: false, pendingPurchase: null }),
  );
}

/** Stores the result of a transition, and tells the user of its event. */
export function commitTransition(
  store: EntitlementStore,
  { state, event }: PurchaseTransition,
): void {
  store.setState(state);
  if (event) showPurchaseEventToast(event);
}

export function usePurchaseState(): PurchaseState {
  return useStore(useStores().entitlement);
}

export function useEntitlement(): Entitlement {
  return useStore(useStores().entitlement, ({ entitlement }) => entitlement);
}
