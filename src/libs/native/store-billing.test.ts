import { setImmediate as flushPromises } from 'node:timers/promises';
import type {
  CheckoutResult,
  StorePurchase,
} from '@/modules/beamdeck-native/src/specs/StoreBilling.nitro';
import { PREMIUM_PRODUCT_ID } from '@/src/types/billing.type';
import { createStoreBilling } from './store-billing';

const PREMIUM: StorePurchase = {
  token: 'premium',
  productId: PREMIUM_PRODUCT_ID,
  isPending: false,
  isVerified: true,
  isSettled: false,
};
const TIP = { ...PREMIUM, token: 'tip', productId: 'beamdeck.tip.small' };

function createHarness(
  purchases: StorePurchase[],
  checkout: CheckoutResult = { status: 'cancelled' },
) {
  const store = {
    getProducts: jest.fn(async () => [
      { id: PREMIUM_PRODUCT_ID, localizedPrice: '9,99 €' },
    ]),
    startCheckout: jest.fn(async () => checkout),
    listPurchases: jest.fn(async () => purchases),
    settlePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => true),
    observePurchases: jest.fn(),
  };
  return { store, billing: createStoreBilling(store), listener: jest.fn() };
}

it.each<[string, CheckoutResult, string]>([
  [
    'a verified purchase',
    { status: 'completed', purchase: PREMIUM },
    'success',
  ],
  [
    'a bad signature',
    { status: 'completed', purchase: { ...PREMIUM, isVerified: false } },
    'failed',
  ],
  [
    'an unpaid purchase',
    { status: 'completed', purchase: { ...PREMIUM, isPending: true } },
    'pending',
  ],
  ['Ask to Buy', { status: 'deferred' }, 'pending'],
  ['a closed sheet', { status: 'cancelled' }, 'cancelled'],
])('maps %s to its result', async (_description, checkout, expectedResult) => {
  const { billing } = createHarness([], checkout);

  expect(await billing.buyProduct(PREMIUM_PRODUCT_ID)).toBe(expectedResult);
});

it('treats a product that is already owned as a restore', async () => {
  const { billing } = createHarness([PREMIUM], { status: 'owned' });

  expect(await billing.buyProduct(PREMIUM_PRODUCT_ID)).toBe('success');
});

it('reports a store error as a failed purchase', async () => {
  const { billing, store } = createHarness([]);
  store.startCheckout.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));

  expect(await billing.buyProduct(PREMIUM_PRODUCT_ID)).toBe('failed');
});

it('acknowledges premium and consumes a tip that completed while the app was closed', async () => {
  const { billing, store, listener } = createHarness([PREMIUM, TIP]);

  billing.onPremiumChange(listener);
  await flushPromises();

  expect(store.settlePurchase.mock.calls).toEqual([
    ['premium', false],
    ['tip', true],
  ]);
});

it('settles no pending or unverified purchase', async () => {
  const { billing, store } = createHarness([
    { ...PREMIUM, isPending: true },
    { ...TIP, isVerified: false },
  ]);

  await billing.restorePurchases();

  expect(store.settlePurchase).not.toHaveBeenCalled();
});

it('reports a restore whose sign-in was dismissed as cancelled', async () => {
  const { billing, store } = createHarness([]);
  store.syncPurchases.mockResolvedValue(false);

  expect(await billing.restorePurchases()).toBe('cancelled');
});

it('rejects a restore that the store reports as cancelled while offline', async () => {
  const { billing, store } = createHarness([]);
  store.syncPurchases.mockResolvedValue(false);
  store.getProducts.mockRejectedValue(new Error('NETWORK_ERROR'));

  await expect(billing.restorePurchases()).rejects.toThrow('NETWORK_ERROR');
});

it('revokes premium after a refund', async () => {
  const { billing, store, listener } = createHarness([PREMIUM]);
  billing.onPremiumChange(listener);
  await flushPromises();

  store.listPurchases.mockResolvedValue([]);
  store.observePurchases.mock.calls[0][0]();
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reports nothing for an empty purchase cache while offline', async () => {
  const { billing, store, listener } = createHarness([]);
  store.getProducts.mockRejectedValue(new Error('NETWORK_ERROR'));

  billing.onPremiumChange(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('discards a query that started before premium was bought', async () => {
  const { billing, store, listener } = createHarness([], {
    status: 'completed',
    purchase: PREMIUM,
  });
  store.listPurchases.mockImplementation(() => flushPromises([]));
  billing.onPremiumChange(listener);

  await billing.buyProduct(PREMIUM_PRODUCT_ID);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
