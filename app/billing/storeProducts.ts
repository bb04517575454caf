import type { Entitlement } from '@/model/entitlement';
import type { StoreProductReference } from '../../modules/store-billing';
import type { ProductId } from './billing';

/** The identifiers registered in App Store Connect and in the Play Console. */
export const STORE_PRODUCTS: Record<ProductId, StoreProductReference> = {
  oneOff: { id: 'uk.backbench.app.oneoff', isSubscription: false },
  annual: { id: 'uk.backbench.app.annual', isSubscription: true },
};

export const PRODUCT_IDS: ProductId[] = ['oneOff', 'annual'];

/** True when buying `productId` would add nothing to `level`. */
export function includesProduct(level: Entitlement['level'], productId: ProductId): boolean {
  return level === 'oneOff' || level === productId;
}
