import { useIsMutating, useMutation } from '@tanstack/react-query';

import type { Billing } from '@/billing/billing';
import { applyStoreEntitlement } from '@/billing/purchaseState';
import { RestoreCancelledError } from '@/billing/restoreCancelledError';
import { addStoreTimeout, StoreTimeoutError } from '@/billing/storeTimeout';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import { commitTransition, type EntitlementStore } from './entitlementStore';
import { showStillWaitingToast } from './purchaseToasts';
import { useStores } from './storesContext';

const RESTORE_KEY = ['restorePurchases'];

async function restorePurchases(billing: Billing, store: EntitlementStore): Promise<void> {
  const restored = await billing.restore();
  const transition = applyStoreEntitlement(store.getState(), restored, Date.now());
  commitTransition(store, transition);
  if (transition.event) return;

  const { pendingPurchase } = transition.state;
  if (restored.level !== 'free') showToast('Purchases restored.');
  else if (pendingPurchase) showStillWaitingToast(pendingPurchase);
  else showToast('No purchases were found for this store account.', 'info');
}

function showRestoreError(error: unknown): void {
  if (error instanceof RestoreCancelledError) return;
  if (error instanceof StoreTimeoutError) {
    showToast('The store has not answered yet. You can try again.', 'info');
  } else {
    showToast('Purchases could not be restored. Try again later.', 'error');
  }
}

export function useRestorePurchases(): { restorePurchases: () => void; isRestoring: boolean } {
  const { billing } = useServices();
  const store = useStores().entitlement;
  const { mutate } = useMutation({
    mutationKey: RESTORE_KEY,
    // A sign-in can outlast the timeout, which only re-enables the button. A late result still applies.
    mutationFn: () => addStoreTimeout(restorePurchases(billing, store).catch(showRestoreError)),
    onError: showRestoreError,
  });
  const isRestoring = useIsMutating({ mutationKey: RESTORE_KEY }) > 0;
  return { isRestoring, restorePurchases: () => mutate() };
}
