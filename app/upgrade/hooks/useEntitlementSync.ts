import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Billing } from '@/billing/billing';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import type { Stores } from '@/store/stores';
import { useStores } from '@/store/storesContext';

// setTimeout overflows beyond 24 days, so a distant expiry is approached in steps.
const MAX_TIMER_DELAY_MS = 20 * 24 * 3_600_000;

/** Keeps the stored entitlement current until the returned function is called. */
function startEntitlementSync(billing: Billing, store: Stores['entitlement']): () => void {
  let hasReportedFailure = false;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  async function evaluateEntitlement(): Promise<void> {
    store.getState().applyExpiry();
    const known = store.getState().entitlement;
    try {
      const current = await billing.currentEntitlement();
      // A purchase or a store event that arrived meanwhile is newer than this answer.
      if (store.getState().entitlement === known) store.getState().setEntitlement(current);
    } catch {
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      showToast('The store could not be reached to check your purchases.', 'info');
    }
  }

  function scheduleExpiry(): void {
    clearTimeout(expiryTimer);
    const { expiresAt } = store.getState().entitlement;
    if (expiresAt === null) return;
    const delayMs = expiresAt - Date.now();
    if (delayMs <= 0) void evaluateEntitlement();
    else expiryTimer = setTimeout(scheduleExpiry, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  function handleEntitlementChange(): void {
    scheduleExpiry();
    // A failed publication is repeated at the next evaluation.
    billing.publishEntitlement(store.getState().entitlement).catch(() => undefined);
  }

  const unsubscribers = [
    store.subscribe(handleEntitlementChange),
    billing.subscribe(store.getState().setEntitlement),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void evaluateEntitlement();
    }),
  ];
  handleEntitlementChange();
  void evaluateEntitlement();

  return () => {
    clearTimeout(expiryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

export function useEntitlementSync(): void {
  const { billing } = useServices();
  const store = useStores().entitlement;
  useEffect(() => startEntitlementSync(billing, store), [billing, store]);
}
