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
const SHEET_DISMISSAL_DELAY_MS = 5;
const SUBSCRIPTION_PERIOD_MS = 365 * 24 * 60 * 60 * 1_000;
const FAKE_PRODUCTS = [
  { id: STORE_PRODUCTS.oneOff.id, displayPrice: '£9.99' },
  { id: STORE_PRODUCTS.annual.id, displayPrice: '£3.99' },
];

/**
 * - `slow` delays each native call by 3 seconds, and `unresponsive` never answers it.
 * - `pending` lists the unpaid purchase in each query, as Play Billing does.
 * - `askToBuy` reports it only as the result of `purchase`, as StoreKit does.
 */
type FakeStoreBehavior =
  'normal' | 'slow' | 'unresponsive' | 'failing' | 'cancelling' | 'pending' | 'askToBuy';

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
  /** Emits no event, so the device finds out at its next query. */
  declinePending(): void;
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

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** The real billing adapter over an in-memory store. */
export function createFakeBilling(): FakeBilling {
  const changeListeners = new Set<() => void>();
  let accountPurchases: StorePurchase[] = [];
  const unlistedPendingIds = new Set<string>();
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
      await waitForDelay(SLOW_RESPONSE_DELAY_MS);
    }
    if (behavior === 'unresponsive') {
      await new Promise(() => undefined);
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
      if (behavior === 'askToBuy') {
        unlistedPendingIds.add(id);
        return { status: 'pending' };
      }
      const purchase: StorePurchase =
        behavior === 'pending' ? { productId: id, state: 'pending' } : chargeAccount(id);
      updateAccount([...getOtherPurchases(id), purchase]);
      // On a device, React renders a new entitlement before the caller of `purchase` continues.
      // The test renderer renders only between timers, so this delay gives it the same order.
      await waitForDelay(SHEET_DISMISSAL_DELAY_MS);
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
      updateAccount([
        ...accountPurchases.map((purchase) =>
          purchase.state === 'pending' ? chargeAccount(purchase.productId) : purchase,
        ),
        ...[...unlistedPendingIds].map(chargeAccount),
      ]);
      unlistedPendingIds.clear();
    },

    declinePending() {
      accountPurchases = accountPurchases.filter(({ state }) => state !== 'pending');
      unlistedPendingIds.clear();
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
