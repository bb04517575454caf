import type { Billing, ProductId } from '@/billing/billing';
import {
  applyStoreEntitlement,
  canStartPurchase,
  createApprovalRequest,
  createProcessingPurchase,
} from '@/billing/purchaseState';
import { STORE_TIMEOUT_MS } from '@/billing/storeTimeout';
import { useServices } from '@/services/services';
import { showToast, type ToastType } from '@/services/toast';
import { commitTransition, type EntitlementStore } from '@/store/entitlementStore';
import { showStillWaitingToast } from '@/store/purchaseToasts';
import { useStores } from '@/store/storesContext';

async function purchaseProduct(
  billing: Billing,
  store: EntitlementStore,
  productId: ProductId,
): Promise<void> {
  const previousPurchase = store.getState().pendingPurchase;
  if (!canStartPurchase(previousPurchase, productId)) return;

  // Stored before the call, so that it survives the app being closed during payment.
  let ownPurchase = createProcessingPurchase(productId, previousPurchase, Date.now());
  store.setState({ pendingPurchase: ownPurchase });

  /** False once a store query or a later attempt has replaced the pending purchase. */
  function isCurrentAttempt(): boolean {
    return store.getState().pendingPurchase === ownPurchase;
  }

  function abandonAttempt(message: string, type: ToastType): void {
    if (isCurrentAttempt()) store.setState({ pendingPurchase: previousPurchase });
    const { pendingPurchase } = store.getState();
    if (pendingPurchase) showStillWaitingToast(pendingPurchase);
    else showToast(message, type);
  }

  // The payment sheet can stay open for minutes, so the timeout only permits a retry.
  const timer = setTimeout(() => {
    if (!isCurrentAttempt()) return;
    ownPurchase = { ...ownPurchase, status: 'unconfirmed' };
    store.setState({ pendingPurchase: ownPurchase });
  }, STORE_TIMEOUT_MS);
  const result = await billing.purchase(productId).catch(() => ({ status: 'failed' as const }));
  clearTimeout(timer);

  switch (result.status) {
    case 'purchased':
      commitTransition(
        store,
        applyStoreEntitlement(store.getState(), result.entitlement, Date.now()),
      );
      break;
    case 'pending':
      store.setState({ pendingPurchase: createApprovalRequest(result, Date.now()) });
      showToast('Your purchase is waiting for approval.', 'info');
      break;
    case 'cancelled':
      abandonAttempt('Purchase cancelled. You have not been charged.', 'info');
      break;
    case 'failed':
      abandonAttempt(
        'The store could not complete the purchase. Try again, or use Restore Purchases if you were charged.',
        'error',
      );
  }
}

/** Returns a function that starts a purchase. Its progress is in `usePurchaseState`. */
export function usePurchase(): (productId: ProductId) => void {
  const { billing } = useServices();
  const store = useStores().entitlement;
  return (productId) => void purchaseProduct(billing, store, productId);
}
