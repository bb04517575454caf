import * as v from 'valibot';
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
    level: v.picklist(['free', 'oneOff', 'annual']),
    expiresAt: v.nullable(v.number()),
    source: v.picklist(['store', 'restored']),
  }),
  hasSubscription: v.boolean(),
  pendingPurchase: v.nullable(
    v.object({
      productId: v.picklist(PRODUCT_IDS),
      status: v.picklist(['processing', 'unconfirmed', 'awaitingApproval']),
      expiresAt: v.nullable(v.number()),
    }),
  ),
});

function addPurchaseFields(version1State: unknown): PurchaseState {
  const { entitlement } = v.parse(v.pick(schema, ['entitlement']), version1State);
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
