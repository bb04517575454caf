import type { Billing } from '@/billing/billing';
import { createStoreBilling } from '@/billing/createStoreBilling';
import { resolveEntitlement } from '@/billing/resolveEntitlement';
import { STORE_PRODUCTS } from '@/billing/storeProducts';
import type { Entitlement } from '@/model/entitlement';
import type {
  PublishedEntitlement,
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing';

const SLOW_RESPONSE_DELAY_MS = 3_000;
const SUBSCRIPTION_PERIOD_MS = 365 * 24 * 60 * 60 * 1_000;
const FAKE_PRODUCTS = [
  { id: STORE_PRODUCTS.oneOff.id, displayPrice: '£9.99' },
  { id: STORE_PRODUCTS.annual.id, displayPrice: '£3.99' },
];

type FakeStoreBehavior = 'normal' | 'failing' | 'cancelling' | 'pending' | 'slow';

interface FakeStoreState {
  /** What the store account owns, whether or not the device reports it. */
  level: Entitlement['level'];
  behavior: FakeStoreBehavior;
  chargeCount: number;
  publishedEntitlement: PublishedEntitlement | null;
}

export interface FakeBilling {
  billing: Billing;
  /** `expiresAt` applies to `annual`: 365 days from now by default, or null as on Android. */
  setAccount(level: Entitlement['level'], expiresAt?: number | null): void;
  expireAnnual(): void;
  refund(): void;
  approvePending(): void;
  /** `slow` delays each native call by 3 seconds. A completed purchase makes two calls. */
  setBehavior(behavior: FakeStoreBehavior): void;
  /** The account keeps its purchases, and the device reports none until `restore()`. */
  simulateReinstall(): void;
  getState(): FakeStoreState;
}

function buildPaidPurchase(
  productId: string,
  expiresAt: number | null = Date.now() + SUBSCRIPTION_PERIOD_MS,
): StorePurchase {
  const hasExpiry = productId === STORE_PRODUCTS.annual.id && expiresAt !== null;
  return { productId, state: 'purchased', expiresAt: hasExpiry ? expiresAt : undefined };
}

/** The real billing adapter over an in-memory store. */
export function createFakeBilling(): FakeBilling {
  const changeListeners = new Set<() => void>();
  let accountPurchases: StorePurchase[] = [];
  let isDeviceSynced = true;
  let behavior: FakeStoreBehavior = 'normal';
  let chargeCount = 0;
  let publishedEntitlement: PublishedEntitlement | null = null;

  function emitChange(): void {
    changeListeners.forEach((listener) => listener());
  }

  function updateAccount(purchases: StorePurchase[]): void {
    accountPurchases = purchases;
    emitChange();
  }

  function getOtherPurchases(productId: string): StorePurchase[] {
    return accountPurchases.filter((purchase) => purchase.productId !== productId);
  }

  function isOwned(productId: string): boolean {
    const purchases = accountPurchases.filter((purchase) => purchase.productId === productId);
    return resolveEntitlement(purchases).level !== 'free';
  }

  function chargeAccount(productId: string): StorePurchase {
    chargeCount += 1;
    return buildPaidPurchase(productId);
  }

  async function simulateRequest(): Promise<void> {
    if (behavior === 'failing') {
      throw new Error('The fake store is unreachable');
    }
    if (behavior === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    }
  }

  const nativeModule: StoreBillingModule = {
    async getProducts() {
      await simulateRequest();
      return FAKE_PRODUCTS;
    },

    async purchase({ id }) {
      await simulateRequest();
      if (behavior === 'cancelling') {
        return { status: 'cancelled' };
      }
      isDeviceSynced = true;
      if (isOwned(id)) {
        return { status: 'alreadyOwned' };
      }
      const purchase: StorePurchase =
        behavior === 'pending' ? { productId: id, state: 'pending' } : chargeAccount(id);
      accountPurchases = [...getOtherPurchases(id), purchase];
      return { status: 'completed', purchase };
    },

    async getPurchases() {
      await simulateRequest();
      return isDeviceSynced ? accountPurchases : [];
    },

    async restorePurchases() {
      await simulateRequest();
      if (behavior === 'cancelling') {
        return { status: 'cancelled' };
      }
      isDeviceSynced = true;
      return { status: 'completed', purchases: accountPurchases };
    },

    manageSubscription: simulateRequest,

    async publishEntitlement(entitlement) {
      publishedEntitlement = entitlement;
    },

    addListener(_eventName, listener) {
      changeListeners.add(listener);
      return { remove: () => changeListeners.delete(listener) };
    },
  };

  return {
    billing: createStoreBilling(nativeModule),

    setAccount(level, expiresAt) {
      isDeviceSynced = true;
      updateAccount(
        level === 'free' ? [] : [buildPaidPurchase(STORE_PRODUCTS[level].id, expiresAt)],
      );
    },

    expireAnnual() {
      updateAccount(getOtherPurchases(STORE_PRODUCTS.annual.id));
    },

    refund() {
      updateAccount(accountPurchases.map((purchase) => ({ ...purchase, state: 'revoked' })));
    },

    approvePending() {
      updateAccount(
        accountPurchases.map((purchase) =>
          purchase.state === 'pending' ? chargeAccount(purchase.productId) : purchase,
        ),
      );
    },

    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },

    simulateReinstall() {
      isDeviceSynced = false;
      emitChange();
    },

    getState() {
      const { level } = resolveEntitlement(accountPurchases);
      return { level, behavior, chargeCount, publishedEntitlement };
    },
  };
}
