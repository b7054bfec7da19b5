import type { DeviceSetting } from '@/dev/fakes/core/device-setting';
import { createSignal } from '@/src/libs/events/signal';
import {
  PREMIUM_PRODUCT_ID,
  type Billing,
  type Product,
  type PurchaseResult,
} from '@/src/types/billing.type';

const PRODUCTS: Product[] = [
  { id: PREMIUM_PRODUCT_ID, localizedPrice: '$14.99' },
  { id: 'beamdeck.tip.small', localizedPrice: '$1.99' },
  { id: 'beamdeck.tip.medium', localizedPrice: '$4.99' },
  { id: 'beamdeck.tip.large', localizedPrice: '$9.99' },
];

export interface FakeBilling extends Billing {
  setPurchaseResult(result: PurchaseResult): void;
  setOnline(isOnline: boolean): void;
  /** Requests made while this is set never settle. */
  setIsStalled(isStalled: boolean): void;
  /** An approval, a purchase on another device or a refund. */
  changeEntitlement(isPremium: boolean): void;
}

/** `entitlement` is what the store has on record for the buyer. */
export function createFakeBilling(
  entitlement: DeviceSetting<boolean>,
): FakeBilling {
  const premiumChange = createSignal<[boolean]>();
  let purchaseResult: PurchaseResult = 'success';
  let isOnline = true;
  let isStalled = false;

  async function queryStore<Value>(value: Value): Promise<Value> {
    if (isStalled) {
      return new Promise(() => {});
    }
    if (!isOnline) {
      throw new Error('The fake store is offline');
    }
    return value;
  }

  return {
    getProducts: () => queryStore(PRODUCTS),
    restorePurchases: () => queryStore(entitlement.getValue()),
    async buyProduct(id) {
      const result = isOnline ? purchaseResult : 'failed';
      if (result === 'success' && id === PREMIUM_PRODUCT_ID) {
        entitlement.setValue(true);
      }
      return result;
    },
    onPremiumChange(listener) {
      if (isOnline) {
        listener(entitlement.getValue());
      }
      return premiumChange.addListener(listener);
    },
    setPurchaseResult(result) {
      purchaseResult = result;
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
    },
    setIsStalled(nextIsStalled) {
      isStalled = nextIsStalled;
    },
    changeEntitlement(isPremium) {
      entitlement.setValue(isPremium);
      premiumChange.emit(isPremium);
    },
  };
}
