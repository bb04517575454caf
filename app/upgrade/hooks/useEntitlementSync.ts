import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Billing, StoreEntitlement } from '@/billing/billing';
import { applyExpiry, applyStoreEntitlement, getNextExpiry } from '@/billing/purchaseState';
import { STORE_TIMEOUT_MS } from '@/billing/storeTimeout';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import { commitTransition, type EntitlementStore } from '@/store/entitlementStore';
import { useStores } from '@/store/storesContext';

// setTimeout overflows beyond 24 days, so a distant expiry is approached in steps.
const MAX_TIMER_DELAY_MS = 20 * 24 * 3_600_000;

/** Keeps the purchase state current until the returned function is called. */
function startEntitlementSync(billing: Billing, store: EntitlementStore): () => void {
  let newestQuery: Promise<StoreEntitlement> | null = null;
  let hasReportedFailure = false;
  let evaluationTimer: ReturnType<typeof setTimeout> | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  async function queryStore(): Promise<void> {
    const initialState = store.getState();
    const query = billing.currentEntitlement();
    newestQuery = query;
    const result = await query.catch(() => null);
    if (query !== newestQuery) return;

    if (result === null) {
      if (!hasReportedFailure) {
        showToast('The store could not be reached to check your purchases.', 'info');
      }
      hasReportedFailure = true;
    } else if (store.getState() === initialState) {
      commitTransition(store, applyStoreEntitlement(initialState, result, Date.now()));
    } else {
      // A purchase or a restore changed the state meanwhile, so `result` can be older than it.
      await queryStore();
    }
  }

  /** An expiry applies only after the store has had `STORE_TIMEOUT_MS` to report a renewal or approval. */
  function scheduleExpiry(): void {
    clearTimeout(evaluationTimer);
    const delayMs = getNextExpiry(store.getState()) - Date.now();
    if (delayMs === Infinity) return;
    if (delayMs > 0) {
      evaluationTimer = setTimeout(evaluateEntitlement, Math.min(delayMs, MAX_TIMER_DELAY_MS));
      return;
    }
    expiryTimer ??= setTimeout(() => {
      expiryTimer = undefined;
      commitTransition(store, applyExpiry(store.getState(), Date.now()));
    }, STORE_TIMEOUT_MS);
  }

  function evaluateEntitlement(): void {
    void queryStore();
    scheduleExpiry();
  }

  function publishEntitlement(): void {
    // A failed publication is repeated at the next evaluation.
    billing.publishEntitlement(store.getState().entitlement).catch(() => undefined);
  }

  // The store call of an earlier launch can no longer return.
  const { pendingPurchase } = store.getState();
  if (pendingPurchase?.status === 'processing') {
    store.setState({ pendingPurchase: { ...pendingPurchase, status: 'unconfirmed' } });
  }

  const unsubscribers = [
    store.subscribe(scheduleExpiry),
    store.subscribe(publishEntitlement),
    billing.subscribe(evaluateEntitlement),
    focusManager.subscribe((isFocused) => {
      if (isFocused) evaluateEntitlement();
    }),
  ];
  publishEntitlement();
  evaluateEntitlement();

  return () => {
    newestQuery = null;
    clearTimeout(evaluationTimer);
    clearTimeout(expiryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

export function useEntitlementSync(): void {
  const { billing } = useServices();
  const store = useStores().entitlement;
  useEffect(() => startEntitlementSync(billing, store), [billing, store]);
}
