import { resolveEntitlement } from '@/billing/resolveEntitlement';
import { STORE_PRODUCTS } from '@/billing/storeProducts';

const NOW = Date.UTC(2027, 0, 10);
const DAY_MS = 86_400_000;

function buildPurchase(productId, overrides = {}) {
  return { productId: STORE_PRODUCTS[productId].id, state: 'purchased', ...overrides };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('is free without purchases', () => {
  expect(resolveEntitlement([])).toMatchObject({ level: 'free', expiresAt: null, source: 'store' });
});

it('ranks the one-off purchase above an active subscription', () => {
  const purchases = [buildPurchase('annual', { expiresAt: NOW + DAY_MS }), buildPurchase('oneOff')];

  expect(resolveEntitlement(purchases)).toMatchObject({ level: 'oneOff', expiresAt: null });
});

it('keeps the one-off purchase after a subscription expires', () => {
  const purchases = [buildPurchase('annual', { expiresAt: NOW - DAY_MS }), buildPurchase('oneOff')];

  expect(resolveEntitlement(purchases).level).toBe('oneOff');
});

it('falls back to the subscription when the one-off purchase is revoked', () => {
  const purchases = [buildPurchase('oneOff', { state: 'revoked' }), buildPurchase('annual')];

  expect(resolveEntitlement(purchases).level).toBe('annual');
});

it.each([
  { input: NOW + 1, expected: { level: 'annual', expiresAt: NOW + 1 } },
  { input: NOW, expected: { level: 'free', expiresAt: null } },
])('is $expected.level for a subscription that expires at $input', ({ input, expected }) => {
  expect(resolveEntitlement([buildPurchase('annual', { expiresAt: input })])).toMatchObject(
    expected,
  );
});

it('treats a subscription without an expiry as active', () => {
  expect(resolveEntitlement([buildPurchase('annual')])).toMatchObject({
    level: 'annual',
    expiresAt: null,
  });
});

it('reports the end of the grace period as the expiry', () => {
  const purchase = buildPurchase('annual', {
    expiresAt: NOW - DAY_MS,
    gracePeriodExpiresAt: NOW + DAY_MS,
  });

  expect(resolveEntitlement([purchase])).toMatchObject({
    level: 'annual',
    expiresAt: NOW + DAY_MS,
  });
});

it('is free after the grace period ends', () => {
  const purchase = buildPurchase('annual', {
    expiresAt: NOW - DAY_MS,
    gracePeriodExpiresAt: NOW - 1,
  });

  expect(resolveEntitlement([purchase]).level).toBe('free');
});

it('reports the latest expiry of several subscriptions', () => {
  const purchases = [1, 3, 2].map((dayCount) =>
    buildPurchase('annual', { expiresAt: NOW + dayCount * DAY_MS }),
  );

  expect(resolveEntitlement(purchases).expiresAt).toBe(NOW + 3 * DAY_MS);
});

it.each(['pending', 'suspended', 'revoked'])('grants nothing for %s purchases', (state) => {
  const purchases = [buildPurchase('oneOff', { state }), buildPurchase('annual', { state })];

  expect(resolveEntitlement(purchases).level).toBe('free');
});

it('grants nothing for an unknown product', () => {
  expect(resolveEntitlement([{ productId: 'other', state: 'purchased' }]).level).toBe('free');
});

it.each([
  { input: NOW + DAY_MS, expected: true },
  { input: NOW - DAY_MS, expected: false },
])('has hasSubscription $expected beside a one-off purchase', ({ input, expected }) => {
  const purchases = [buildPurchase('annual', { expiresAt: input }), buildPurchase('oneOff')];

  expect(resolveEntitlement(purchases).hasSubscription).toBe(expected);
});

it('reports a pending one-off purchase of a member', () => {
  const purchases = [buildPurchase('annual'), buildPurchase('oneOff', { state: 'pending' })];

  expect(resolveEntitlement(purchases)).toMatchObject({
    level: 'annual',
    pendingProductId: 'oneOff',
  });
});
