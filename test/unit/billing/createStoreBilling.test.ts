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

/** Runs the fake store's timers while `call` is pending. */
async function awaitCall(call) {
  const [result] = await Promise.all([call, jest.runAllTimersAsync()]);
  return result;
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

    const result = await awaitCall(billing.purchase(input));

    expect(result).toMatchObject({ status: 'purchased', entitlement: expected });
  });

  it.each([
    { input: 'cancelling', expected: { status: 'cancelled' } },
    { input: 'pending', expected: { status: 'pending', productId: 'oneOff', isListed: true } },
    { input: 'askToBuy', expected: { status: 'pending', productId: 'oneOff', isListed: false } },
  ])('is $expected.status when the store behaviour is $input', async ({ input, expected }) => {
    const store = createFakeBilling();
    store.setBehavior(input);

    expect(await awaitCall(store.billing.purchase('oneOff'))).toEqual(expected);
  });

  it('resolves a product that only the store knows to be owned', async () => {
    const store = createFakeBilling();
    store.setAccount('oneOff');
    store.simulateReinstall();

    const result = await store.billing.purchase('oneOff');

    expect(result).toMatchObject({ status: 'purchased', entitlement: ONE_OFF_ENTITLEMENT });
  });

  it('does not charge an owner of the one-off purchase for a subscription', async () => {
    const store = createFakeBilling();
    store.setAccount('oneOff');

    await awaitCall(store.billing.purchase('annual'));

    expect(store.getState().chargeCount).toBe(0);
  });

  it('returns the pending purchase of the other product', async () => {
    const billing = createStoreBilling({
      getPurchases: async () => [{ ...ONE_OFF_PURCHASE, state: 'pending' }],
    });

    expect(await billing.purchase('annual')).toMatchObject({
      status: 'pending',
      productId: 'oneOff',
    });
  });

  it('starts no payment when the earlier purchases cannot be read', async () => {
    const purchase = jest.fn();
    const billing = createStoreBilling({
      purchase,
      getPurchases: () => Promise.reject(new Error('Network error')),
    });

    await expect(billing.purchase('oneOff')).rejects.toThrow('Network error');
    expect(purchase).not.toHaveBeenCalled();
  });

  it('depends on no query after the payment', async () => {
    const billing = createStoreBilling({
      purchase: async () => ({ status: 'completed', purchase: ONE_OFF_PURCHASE }),
      getPurchases: jest
        .fn()
        .mockResolvedValueOnce([])
        .mockRejectedValue(new Error('Network error')),
    });

    expect((await billing.purchase('oneOff')).entitlement).toMatchObject(ONE_OFF_ENTITLEMENT);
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

    expect(await store.billing.currentEntitlement()).toMatchObject(FREE_ENTITLEMENT);
    expect(await store.billing.restore()).toMatchObject({
      ...ONE_OFF_ENTITLEMENT,
      source: 'restored',
    });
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
  it('signals a change to the account', () => {
    const store = createFakeBilling();
    const listener = jest.fn();
    store.billing.subscribe(listener);

    store.setAccount('annual');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('signals nothing after unsubscribing', () => {
    const store = createFakeBilling();
    const listener = jest.fn();
    store.billing.subscribe(listener)();

    store.setAccount('annual');

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each(['getProducts', 'currentEntitlement'])('times out %s', async (methodName) => {
  const store = createFakeBilling();
  store.setBehavior('unresponsive');

  await expect(awaitCall(store.billing[methodName]())).rejects.toThrow('within 15000 ms');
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
