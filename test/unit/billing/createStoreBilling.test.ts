import { createStoreBilling } from '@/billing/createStoreBilling';
import { RestoreCancelledError } from '@/billing/restoreCancelledError';
import { STORE_PRODUCTS } from '@/billing/storeProducts';
import { FREE_ENTITLEMENT } from '@/model/entitlement';
import { createFakeBilling } from '../../fakes/billing/createFakeBilling';

const NOW = Date.UTC(2027, 0, 10);
const YEAR_MS = 365 * 86_400_000;
const ONE_OFF_ENTITLEMENT = { level: 'oneOff', expiresAt: null, source: 'store' };
const ONE_OFF_PURCHASE = { productId: STORE_PRODUCTS.oneOff.id, state: 'purchased' };

const STORE_CALLS = [
  { name: 'getProducts', callStore: (billing) => billing.getProducts() },
  { name: 'purchase', callStore: (billing) => billing.purchase('oneOff') },
  { name: 'restore', callStore: (billing) => billing.restore() },
  { name: 'currentEntitlement', callStore: (billing) => billing.currentEntitlement() },
  { name: 'manageSubscription', callStore: (billing) => billing.manageSubscription() },
];

/** Subscribes to `store` and returns the array that collects each reported level. */
function recordLevels(store) {
  const levels = [];
  store.billing.subscribe((entitlement) => levels.push(entitlement.level));
  return levels;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  it("returns both products with the store's prices", async () => {
    const { billing } = createFakeBilling();

    expect(await billing.getProducts()).toEqual([
      { id: 'oneOff', displayPrice: '£9.99' },
      { id: 'annual', displayPrice: '£3.99' },
    ]);
  });

  it('omits a product that the store does not offer', async () => {
    const billing = createStoreBilling({
      getProducts: async () => [{ id: STORE_PRODUCTS.annual.id, displayPrice: '4,99 €' }],
    });

    expect(await billing.getProducts()).toEqual([{ id: 'annual', displayPrice: '4,99 €' }]);
  });

  it('rejects when the store offers no product', async () => {
    const billing = createStoreBilling({ getProducts: async () => [] });

    await expect(billing.getProducts()).rejects.toThrow('none of the requested products');
  });
});

describe('purchase', () => {
  it.each([
    { input: 'oneOff', expected: ONE_OFF_ENTITLEMENT },
    { input: 'annual', expected: { level: 'annual', expiresAt: NOW + YEAR_MS, source: 'store' } },
  ])('grants $input', async ({ input, expected }) => {
    const { billing } = createFakeBilling();

    expect(await billing.purchase(input)).toEqual({ status: 'purchased', entitlement: expected });
  });

  it.each([
    { input: 'cancelling', expected: 'cancelled' },
    { input: 'pending', expected: 'pending' },
  ])('grants nothing when it is $expected', async ({ input, expected }) => {
    const store = createFakeBilling();
    store.setBehavior(input);

    expect(await store.billing.purchase('oneOff')).toEqual({ status: expected });
    expect(await store.billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('resolves an owned product to its entitlement without a charge', async () => {
    const store = createFakeBilling();
    store.setAccount('oneOff');
    store.simulateReinstall();

    const result = await store.billing.purchase('oneOff');

    expect(result).toEqual({ status: 'purchased', entitlement: ONE_OFF_ENTITLEMENT });
    expect(store.getState().chargeCount).toBe(0);
  });

  it('keeps the one-off level after a subscription is bought', async () => {
    const store = createFakeBilling();
    store.setAccount('oneOff');

    expect((await store.billing.purchase('annual')).entitlement).toEqual(ONE_OFF_ENTITLEMENT);
  });

  it.each([
    { name: 'fails', getPurchases: () => Promise.reject(new Error('Network error')) },
    { name: 'is stale', getPurchases: async () => [] },
  ])('succeeds when the query after the payment $name', async ({ getPurchases }) => {
    const billing = createStoreBilling({
      purchase: async () => ({ status: 'completed', purchase: ONE_OFF_PURCHASE }),
      getPurchases,
    });

    expect((await billing.purchase('oneOff')).entitlement).toEqual(ONE_OFF_ENTITLEMENT);
  });

  it('is pending when the owned product awaits payment', async () => {
    const billing = createStoreBilling({
      purchase: async () => ({ status: 'alreadyOwned' }),
      getPurchases: async () => [{ ...ONE_OFF_PURCHASE, state: 'pending' }],
    });

    expect(await billing.purchase('oneOff')).toEqual({ status: 'pending' });
  });

  it('rejects when the owned subscription is suspended', async () => {
    const billing = createStoreBilling({
      purchase: async () => ({ status: 'alreadyOwned' }),
      getPurchases: async () => [{ productId: STORE_PRODUCTS.annual.id, state: 'suspended' }],
    });

    await expect(billing.purchase('annual')).rejects.toThrow('no active purchase');
  });
});

describe('restore', () => {
  it('recovers a purchase after a reinstall', async () => {
    const store = createFakeBilling();
    store.setAccount('oneOff');
    store.simulateReinstall();

    expect(await store.billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
    expect(await store.billing.restore()).toEqual({ ...ONE_OFF_ENTITLEMENT, source: 'restored' });
  });

  it('resolves to free when the account owns nothing', async () => {
    const { billing } = createFakeBilling();

    expect((await billing.restore()).level).toBe('free');
  });

  it('rejects when the sign-in is cancelled', async () => {
    const store = createFakeBilling();
    store.setBehavior('cancelling');

    await expect(store.billing.restore()).rejects.toBeInstanceOf(RestoreCancelledError);
  });
});

describe('subscribe', () => {
  it('reports the approval of a pending purchase', async () => {
    const store = createFakeBilling();
    store.setBehavior('pending');
    await store.billing.purchase('annual');
    const levels = recordLevels(store);

    store.approvePending();
    await jest.runAllTimersAsync();

    expect(levels).toEqual(['annual']);
  });

  it('reports a refund', async () => {
    const store = createFakeBilling();
    store.setAccount('oneOff');
    const levels = recordLevels(store);

    store.refund();
    await jest.runAllTimersAsync();

    expect(levels).toEqual(['free']);
  });

  it('reports free when a subscription without an expiry is no longer listed', async () => {
    const store = createFakeBilling();
    store.setAccount('annual', null);
    const levels = recordLevels(store);

    store.expireAnnual();
    await jest.runAllTimersAsync();

    expect(levels).toEqual(['free']);
  });

  it('reports nothing when the query fails', async () => {
    const store = createFakeBilling();
    store.setBehavior('failing');
    const levels = recordLevels(store);

    store.setAccount('oneOff');
    await jest.runAllTimersAsync();

    expect(levels).toEqual([]);
  });

  it('discards the result of a superseded query', async () => {
    const store = createFakeBilling();
    const levels = recordLevels(store);

    store.setBehavior('slow');
    store.setAccount('annual');
    store.setBehavior('normal');
    store.setAccount('oneOff');
    await jest.runAllTimersAsync();

    expect(levels).toEqual(['oneOff']);
  });

  it('reports nothing after unsubscribing', async () => {
    const store = createFakeBilling();
    const listener = jest.fn();
    const unsubscribe = store.billing.subscribe(listener);

    store.setAccount('annual');
    unsubscribe();
    store.setAccount('oneOff');
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });
});

it('publishes the level and the expiry', async () => {
  const store = createFakeBilling();

  await store.billing.publishEntitlement({ level: 'annual', expiresAt: NOW, source: 'restored' });

  expect(store.getState().publishedEntitlement).toEqual({ level: 'annual', expiresAt: NOW });
});

it.each(STORE_CALLS)('rejects $name when the store fails', async ({ callStore }) => {
  const store = createFakeBilling();
  store.setBehavior('failing');

  await expect(callStore(store.billing)).rejects.toThrow('unreachable');
});

describe('without the native module', () => {
  const billing = createStoreBilling(null);

  it.each(STORE_CALLS)('rejects $name', async ({ callStore }) => {
    await expect(callStore(billing)).rejects.toThrow('not linked');
  });

  it('subscribes and unsubscribes without an error', () => {
    expect(billing.subscribe(jest.fn())).not.toThrow();
  });

  it('resolves publishEntitlement', async () => {
    await expect(billing.publishEntitlement(FREE_ENTITLEMENT)).resolves.toBeUndefined();
  });
});
