import type { PendingPurchase, PurchaseEvent } from '@/billing/purchaseState';
import { showToast } from '@/services/toast';

const EVENT_MESSAGES: Record<PurchaseEvent, string> = {
  purchased: 'Thank you. The complete record is unlocked.',
  approved: 'Your purchase was approved. The complete record is unlocked.',
  declined: 'Your purchase was not completed, and you have not been charged.',
  confirmationExpired: 'The store did not confirm your purchase. You can try again.',
  oneOffRemoved: 'Your one-off purchase was refunded, or is not on this store account.',
  membershipRemoved: 'Your membership has ended, or is not on this store account.',
  membershipExpired: 'Your membership has expired: the store has not confirmed a renewal.',
};

export function showPurchaseEventToast(event: PurchaseEvent): void {
  const isUnlock = event === 'purchased' || event === 'approved';
  showToast(EVENT_MESSAGES[event], isUnlock ? 'success' : 'info');
}

export function showStillWaitingToast({ status }: PendingPurchase): void {
  const subject = status === 'awaitingApproval' ? 'approval' : 'the store';
  showToast(`Your purchase is still waiting for ${subject}.`, 'info');
}
