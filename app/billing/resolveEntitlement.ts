import type { StorePurchase } from '../../modules/store-billing';
import type { ProductId, StoreEntitlement } from './billing';
import { includesProduct, PRODUCT_IDS, STORE_PRODUCTS } from './storeProducts';

function getAccessExpiry(purchase: StorePurchase): number {
  return purchase.gracePeriodExpiresAt ?? purchase.expiresAt ?? Infinity;
}

/**
 * Derives the entitlement from the purchases that the store reports. A subscription with no expiry
 * is active: Play Billing exposes no date and stops reporting a subscription once it expires.
 */
export function resolveEntitlement(purchases: StorePurchase[]): StoreEntitlement {
  const findPurchases = (id: ProductId, state: StorePurchase['state']): StorePurchase[] =>
    purchases.filter(
      (purchase) => purchase.productId === STORE_PRODUCTS[id].id && purchase.state === state,
    );

  const expiry = Math.max(...findPurchases('annual', 'purchased').map(getAccessExpiry));
  const hasSubscription = expiry > Date.now();
  const subscriptionLevel = hasSubscription ? 'annual' : 'free';
  const level = findPurchases('oneOff', 'purchased').length > 0 ? 'oneOff' : subscriptionLevel;
  const pendingProductId = PRODUCT_IDS.find(
    (id) => findPurchases(id, 'pending').length > 0 && !includesProduct(level, id),
  );
  return {
    level,
    expiresAt: level === 'annual' && Number.isFinite(expiry) ? expiry : null,
    source: 'store',
    hasSubscription,
    pendingProductId: pendingProductId ?? null,
  };
}
