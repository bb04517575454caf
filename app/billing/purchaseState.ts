import { type Entitlement, FREE_ENTITLEMENT, hasExpired } from '@/model/entitlement';
import type { ProductId, StoreEntitlement } from './billing';
import { includesProduct } from './storeProducts';

// StoreKit reports neither a declined Ask to Buy request nor its expiry, which takes 24 hours.
const APPROVAL_TIMEOUT_MS = 24 * 3_600_000;
const CONFIRMATION_TIMEOUT_MS = 10 * 60_000;

/** A purchase that can still lead to a charge. While it exists, no other product is offered. */
export interface PendingPurchase {
  productId: ProductId;
  /** `processing` becomes `unconfirmed` when the store call times out or the app is relaunched. */
  status: 'processing' | 'unconfirmed' | 'awaitingApproval';
  /** Null when the store lists the purchase, in which case only the store ends it. */
  expiresAt: number | null;
}

export interface PurchaseState {
  /** The last entitlement that the store reported, which applies while it is unreachable. */
  entitlement: Entitlement;
  hasSubscription: boolean;
  pendingPurchase: PendingPurchase | null;
}

export type PurchaseEvent =
  | 'purchased'
  | 'approved'
  | 'declined'
  | 'confirmationExpired'
  | 'oneOffRemoved'
  | 'membershipRemoved'
  | 'membershipExpired';

export interface PurchaseTransition {
  state: PurchaseState;
  /** What the user must be told. */
  event: PurchaseEvent | null;
}

/** A retry keeps the expiry of `previous` if that is later. */
export function createProcessingPurchase(
  productId: ProductId,
  previous: PendingPurchase | null,
  now: number,
): PendingPurchase {
  const expiresAt = Math.max(now + CONFIRMATION_TIMEOUT_MS, previous?.expiresAt ?? now);
  return { productId, status: 'processing', expiresAt };
}

export function createApprovalRequest(
  { productId, isListed }: { productId: ProductId; isListed: boolean },
  now: number,
): PendingPurchase {
  const expiresAt = isListed ? null : now + APPROVAL_TIMEOUT_MS;
  return { productId, status: 'awaitingApproval', expiresAt };
}

/** Repeating a request for one product is safe, because a store never sells it twice. */
export function canStartPurchase(pending: PendingPurchase | null, productId: ProductId): boolean {
  if (pending === null) return true;
  return (
    pending.productId === productId && pending.status !== 'processing' && pending.expiresAt !== null
  );
}

function getPendingEvent(
  pending: PendingPurchase | null,
  { level, pendingProductId }: StoreEntitlement,
): PurchaseEvent | null {
  if (pending === null) return null;
  if (includesProduct(level, pending.productId)) {
    return pending.status === 'awaitingApproval' ? 'approved' : 'purchased';
  }
  return pending.expiresAt === null && pendingProductId === null ? 'declined' : null;
}

function getRemovalEvent(previous: Entitlement, next: Entitlement): PurchaseEvent | null {
  if (previous.level === 'oneOff' && next.level !== 'oneOff') return 'oneOffRemoved';
  return previous.level === 'annual' && next.level === 'free' ? 'membershipRemoved' : null;
}

export function applyStoreEntitlement(
  state: PurchaseState,
  storeEntitlement: StoreEntitlement,
  now: number,
): PurchaseTransition {
  const { hasSubscription, pendingProductId, ...reported } = storeEntitlement;
  // A renewal can arrive after a query that lacks it, so only `applyExpiry` ends an elapsed period.
  const isAwaitingRenewal = reported.level === 'free' && hasExpired(state.entitlement, now);
  const entitlement = isAwaitingRenewal ? state.entitlement : reported;

  const pendingEvent = getPendingEvent(state.pendingPurchase, storeEntitlement);
  const remainingPurchase = pendingEvent ? null : state.pendingPurchase;
  const pendingPurchase = pendingProductId
    ? createApprovalRequest({ productId: pendingProductId, isListed: true }, now)
    : remainingPurchase;

  return {
    state: { entitlement, hasSubscription, pendingPurchase },
    event: pendingEvent ?? getRemovalEvent(state.entitlement, entitlement),
  };
}

/** The earliest time at which `applyExpiry` changes `state`, or `Infinity`. */
export function getNextExpiry({ entitlement, pendingPurchase }: PurchaseState): number {
  return Math.min(entitlement.expiresAt ?? Infinity, pendingPurchase?.expiresAt ?? Infinity);
}

/** Applies at most one expiry: the membership's first, then the pending purchase's. */
export function applyExpiry(state: PurchaseState, now: number): PurchaseTransition {
  if (hasExpired(state.entitlement, now)) {
    return {
      state: { ...state, entitlement: FREE_ENTITLEMENT, hasSubscription: false },
      event: 'membershipExpired',
    };
  }
  if (state.pendingPurchase && hasExpired(state.pendingPurchase, now)) {
    return { state: { ...state, pendingPurchase: null }, event: 'confirmationExpired' };
  }
  return { state, event: null };
}
