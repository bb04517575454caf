import type { ProductId } from '@/billing/billing';

export const PRODUCT_TEXTS: Record<ProductId, Record<'name' | 'terms' | 'action', string>> = {
  oneOff: { name: 'One-off purchase', terms: 'Pay once. Not a subscription.', action: 'Buy once' },
  annual: {
    name: 'Annual membership',
    terms: 'Renews yearly until you cancel.',
    action: 'Become a member',
  },
};
