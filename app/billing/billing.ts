import type { Entitlement } from '@/model/entitlement';

export type ProductId = 'oneOff' | 'annual';

export interface Product {
  id: ProductId;
  /** The store's price in the user's currency, formatted by the store. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each asynchronous method rejects when the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Can show the store's sign-in prompt. */
  restore(): Promise<Entitlement>;
  /** Shows no prompt. */
  currentEntitlement(): Promise<Entitlement>;
  /** Reports approvals, renewals and refunds. Returns a function that unsubscribes. */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
  /** Opens the store's subscription management. */
  manageSubscription(): Promise<void>;
  /** Shares `entitlement` with the developer's other apps on this device. */
  publishEntitlement(entitlement: Entitlement): Promise<void>;
}
