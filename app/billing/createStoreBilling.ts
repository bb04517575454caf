import type { Entitlement } from '@/model/entitlement';
import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import type { Billing, ProductId, PurchaseResult } from './billing';
import { resolveEntitlement } from './resolveEntitlement';
import { RestoreCancelledError } from './restoreCancelledError';
import { PRODUCT_IDS, STORE_PRODUCTS } from './storeProducts';

function getPurchaseResult(productId: ProductId, purchases: StorePurchase[]): PurchaseResult {
  const productPurchases = purchases.filter(
    (purchase) => purchase.productId === STORE_PRODUCTS[productId].id,
  );
  if (resolveEntitlement(productPurchases).level === productId) {
    return { status: 'purchased', entitlement: resolveEntitlement(purchases) };
  }
  if (productPurchases.some((purchase) => purchase.state === 'pending')) {
    return { status: 'pending' };
  }
  throw new Error(`The store reported no active purchase of product "${productId}"`);
}

async function purchaseProduct(
  nativeModule: StoreBillingModule,
  productId: ProductId,
): Promise<PurchaseResult> {
  const result = await nativeModule.purchase(STORE_PRODUCTS[productId]);
  switch (result.status) {
    case 'completed': {
      // The user has paid, so a failed or stale query must not fail the purchase.
      const otherPurchases = await nativeModule.getPurchases().catch(() => []);
      return getPurchaseResult(productId, [result.purchase, ...otherPurchases]);
    }
    case 'alreadyOwned':
      return getPurchaseResult(productId, await nativeModule.getPurchases());
    case 'pending':
    case 'cancelled':
      return result;
  }
}

function subscribeToChanges(
  nativeModule: StoreBillingModule,
  listener: (entitlement: Entitlement) => void,
): () => void {
  // Only the newest query may call `listener`, so that a slow response never replaces a newer one.
  let newestQuery: Promise<StorePurchase[]> | null = null;

  const subscription = nativeModule.addListener('onPurchasesChanged', async () => {
    const query = nativeModule.getPurchases();
    newestQuery = query;
    const purchases = await query.catch(() => null);
    if (purchases && query === newestQuery) {
      listener(resolveEntitlement(purchases));
    }
  });

  return () => {
    newestQuery = null;
    subscription.remove();
  };
}

/** With a null `nativeModule`, each store call rejects and the other methods do nothing. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  function getNativeModule(): StoreBillingModule {
    if (!nativeModule) {
      throw new Error('The StoreBilling native module is not linked into this build');
    }
    return nativeModule;
  }

  return {
    async getProducts() {
      const storeProducts = await getNativeModule().getProducts(Object.values(STORE_PRODUCTS));
      const products = PRODUCT_IDS.flatMap((id) =>
        storeProducts
          .filter((storeProduct) => storeProduct.id === STORE_PRODUCTS[id].id)
          .map(({ displayPrice }) => ({ id, displayPrice })),
      );
      if (products.length === 0) {
        throw new Error('The store offers none of the requested products');
      }
      return products;
    },

    async purchase(productId) {
      return purchaseProduct(getNativeModule(), productId);
    },

    async restore() {
      const result = await getNativeModule().restorePurchases();
      if (result.status === 'cancelled') {
        throw new RestoreCancelledError();
      }
      return { ...resolveEntitlement(result.purchases), source: 'restored' };
    },

    async currentEntitlement() {
      return resolveEntitlement(await getNativeModule().getPurchases());
    },

    subscribe(listener) {
      return nativeModule ? subscribeToChanges(nativeModule, listener) : () => undefined;
    },

    async manageSubscription() {
      await getNativeModule().manageSubscription(STORE_PRODUCTS.annual.id);
    },

    async publishEntitlement({ level, expiresAt }) {
      await nativeModule?.publishEntitlement({ level, expiresAt });
    },
  };
}
