import type { Entitlement } from '@/model/entitlement';

export type ProductId = 'oneOff' | 'annual';

export interface Product {
  id: ProductId;
  /** The store's price in the user's currency, formatted by the store. */
  displayPrice: string;
}

/** An entitlement, with the other facts of the store query that produced it. */
export interface StoreEntitlement extends Entitlement {
  /** True for an active subscription, also when the one-off purchase outranks it. */
  hasSubscription: boolean;
  /** An unpaid purchase that the store lists. Play Billing lists them and StoreKit does not. */
  pendingProductId: ProductId | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  /** `productId` differs from the requested product when an earlier purchase is still pending. */
  | { status: 'pending'; productId: ProductId; isListed: boolean }
  | { status: 'cancelled' };

/**
 * Each asynchronous method rejects when the store is unreachable or refuses. A call that shows no
 * prompt also rejects after `STORE_TIMEOUT_MS`.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Starts no payment if the account already has that access, or lists a pending purchase. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Can show the store's sign-in prompt. */
  restore(): Promise<StoreEntitlement>;
  /** Shows no prompt. */
  currentEntitlement(): Promise<StoreEntitlement>;
  /** Signals approvals, renewals and refunds. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Opens the store's subscription management. */
  manageSubscription(): Promise<void>;
  /** Shares `entitlement` with the developer's other apps on this device. */
  publishEntitlement(entitlement: Entitlement): Promise<void>;
}
