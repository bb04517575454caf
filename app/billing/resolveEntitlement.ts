import { type Entitlement, FREE_ENTITLEMENT } from '@/model/entitlement';
import type { StorePurchase } from '../../modules/store-billing';
import { STORE_PRODUCTS } from './storeProducts';

function getAccessExpiry(purchase: StorePurchase): number {
  return purchase.gracePeriodExpiresAt ?? purchase.expiresAt ?? Infinity;
}

/**
 * Derives the entitlement from the purchases that the store reports. A subscription with no expiry
 * is active: Play Billing exposes no date and stops reporting a subscription once it expires.
 */
export function resolveEntitlement(purchases: StorePurchase[]): Entitlement {
  const paidPurchases = purchases.filter((purchase) => purchase.state === 'purchased');
  if (paidPurchases.some((purchase) => purchase.productId === STORE_PRODUCTS.oneOff.id)) {
    return { level: 'oneOff', expiresAt: null, source: 'store' };
  }

  const activeExpiries = paidPurchases
    .filter((purchase) => purchase.productId === STORE_PRODUCTS.annual.id)
    .map(getAccessExpiry)
    .filter((expiry) => expiry > Date.now());
  if (activeExpiries.length === 0) {
    return FREE_ENTITLEMENT;
  }

  const latestExpiry = Math.max(...activeExpiries);
  const expiresAt = Number.isFinite(latestExpiry) ? latestExpiry : null;
  return { level: 'annual', expiresAt, source: 'store' };
}
