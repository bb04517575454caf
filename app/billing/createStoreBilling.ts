import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import type { Billing, ProductId, PurchaseResult } from './billing';
import { resolveEntitlement } from './resolveEntitlement';
import { RestoreCancelledError } from './restoreCancelledError';
import { includesProduct, PRODUCT_IDS, STORE_PRODUCTS } from './storeProducts';
import { addStoreTimeout } from './storeTimeout';

/** The outcome that `purchases` already decide for `productId`, or null when it can be bought. */
function findPurchaseResult(
  productId: ProductId,
  purchases: StorePurchase[],
): PurchaseResult | null {
  const entitlement = resolveEntitlement(purchases);
  if (includesProduct(entitlement.level, productId)) return { status: 'purchased', entitlement };
  const { pendingProductId } = entitlement;
  return pendingProductId && { status: 'pending', productId: pendingProductId, isListed: true };
}

function getPurchaseResult(productId: ProductId, purchases: StorePurchase[]): PurchaseResult {
  const result = findPurchaseResult(productId, purchases);
  if (!result) throw new Error(`The store reported no active purchase of product "${productId}"`);
  return result;
}

function queryPurchases(nativeModule: StoreBillingModule): Promise<StorePurchase[]> {
  return addStoreTimeout(nativeModule.getPurchases());
}

async function purchaseProduct(
  nativeModule: StoreBillingModule,
  productId: ProductId,
): Promise<PurchaseResult> {
  // The stores treat the two products as unrelated, and would charge for both.
  const earlierPurchases = await queryPurchases(nativeModule);
  const earlierResult = findPurchaseResult(productId, earlierPurchases);
  if (earlierResult) return earlierResult;

  const result = await nativeModule.purchase(STORE_PRODUCTS[productId]);
  switch (result.status) {
    case 'completed':
      return getPurchaseResult(productId, [result.purchase, ...earlierPurchases]);
    case 'alreadyOwned':
      return getPurchaseResult(productId, await queryPurchases(nativeModule));
    case 'pending':
      return { status: 'pending', productId, isListed: false };
    case 'cancelled':
      return result;
  }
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
      const storeProducts = await addStoreTimeout(
        getNativeModule().getProducts(Object.values(STORE_PRODUCTS)),
      );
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
      return resolveEntitlement(await queryPurchases(getNativeModule()));
    },

    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },

    async manageSubscription() {
      await getNativeModule().manageSubscription(STORE_PRODUCTS.annual.id);
    },

    async publishEntitlement({ level, expiresAt }) {
      await nativeModule?.publishEntitlement({ level, expiresAt });
    },
  };
}
