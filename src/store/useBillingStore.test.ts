import { createFakeBilling } from '@/dev/fakes/dmx/fake-billing';
import { PREMIUM_PRODUCT_ID } from '@/src/types/billing.type';
import {
  buyProduct,
  dismissPurchaseOutcome,
  loadProducts,
  restorePurchases,
  setPremium,
  useBillingStore,
} from './useBillingStore';

function createBilling(isEntitled = false) {
  return createFakeBilling({ getValue: () => isEntitled, setValue: jest.fn() });
}

beforeEach(() => useBillingStore.setState(useBillingStore.getInitialState()));

describe('buying premium', () => {
  it('unlocks it on success', async () => {
    await buyProduct(createBilling(), PREMIUM_PRODUCT_ID);

    expect(useBillingStore.getState().premium).toBe(true);
  });

  it.each(['cancelled', 'failed', 'pending'] as const)(
    'leaves it locked when the purchase is %s',
    async status => {
      const billing = createBilling();
      billing.setPurchaseResult(status);

      await buyProduct(billing, PREMIUM_PRODUCT_ID);

      expect(useBillingStore.getState()).toMatchObject({
        premium: false,
        purchase: { status },
      });
    },
  );

  it('counts a rejection from the store as failed', async () => {
    const billing = createBilling();
    jest.spyOn(billing, 'buyProduct').mockRejectedValue(new Error('No store'));

    await buyProduct(billing, PREMIUM_PRODUCT_ID);

    expect(useBillingStore.getState().purchase?.status).toBe('failed');
  });

  it('starts one purchase for two taps', async () => {
    const billing = createBilling();
    const buySpy = jest.spyOn(billing, 'buyProduct');

    await Promise.all([
      buyProduct(billing, PREMIUM_PRODUCT_ID),
      buyProduct(billing, PREMIUM_PRODUCT_ID),
    ]);

    expect(buySpy).toHaveBeenCalledTimes(1);
  });

  it('still shows a pending purchase after its screen was closed', async () => {
    const billing = createBilling();
    billing.setPurchaseResult('pending');
    await buyProduct(billing, PREMIUM_PRODUCT_ID);

    dismissPurchaseOutcome();

    expect(useBillingStore.getState().purchase?.status).toBe('pending');
  });
});

it('ends a pending purchase when the store approves it', async () => {
  const billing = createBilling();
  billing.onPremiumChange(setPremium);
  billing.setPurchaseResult('pending');
  await buyProduct(billing, PREMIUM_PRODUCT_ID);

  billing.changeEntitlement(true);

  expect(useBillingStore.getState()).toMatchObject({
    premium: true,
    purchase: null,
  });
});

describe('a tip', () => {
  it('does not unlock premium', async () => {
    await buyProduct(createBilling(), 'beamdeck.tip.large');

    expect(useBillingStore.getState()).toMatchObject({
      premium: false,
      purchase: { status: 'success' },
    });
  });

  it('does not revoke premium when it fails', async () => {
    const billing = createBilling();
    billing.setPurchaseResult('failed');
    setPremium(true);

    await buyProduct(billing, 'beamdeck.tip.small');

    expect(useBillingStore.getState().premium).toBe(true);
  });
});

describe('restoring', () => {
  it('unlocks premium that the store has on record', async () => {
    expect(await restorePurchases(createBilling(true))).toBe('restored');
    expect(useBillingStore.getState().premium).toBe(true);
  });

  it('locks premium that the store does not have on record', async () => {
    setPremium(true);

    expect(await restorePurchases(createBilling(false))).toBe('notFound');
    expect(useBillingStore.getState().premium).toBe(false);
  });

  it('keeps premium when the sign-in is cancelled', async () => {
    const billing = createBilling(false);
    jest.spyOn(billing, 'restorePurchases').mockResolvedValue('cancelled');
    setPremium(true);

    expect(await restorePurchases(billing)).toBe('cancelled');
    expect(useBillingStore.getState().premium).toBe(true);
  });

  it('keeps premium while offline', async () => {
    const billing = createBilling(false);
    billing.setOnline(false);
    setPremium(true);

    expect(await restorePurchases(billing)).toBe('failed');
    expect(useBillingStore.getState().premium).toBe(true);
  });
});

it('reports that prices are unavailable while offline', async () => {
  const billing = createBilling();
  billing.setOnline(false);

  await loadProducts(billing);

  expect(useBillingStore.getState().productsStatus).toBe('failed');
});
