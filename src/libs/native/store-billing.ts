import type {
  StoreBilling,
  StorePurchase,
} from '@/modules/beamdeck-native/src/specs/StoreBilling.nitro';
import { createSignal } from '@/src/libs/events/signal';
import {
  type Billing,
  PREMIUM_PRODUCT_ID,
  type Product,
  type ProductId,
  type PurchaseResult,
  TIP_PRODUCT_IDS,
} from '@/src/types/billing.type';
import type { HybridMembers } from '@/src/types/hybrid-members.type';

const PRODUCT_IDS: ProductId[] = [PREMIUM_PRODUCT_ID, ...TIP_PRODUCT_IDS];

function isPaid(purchase: StorePurchase): boolean {
  return purchase.isVerified && !purchase.isPending;
}

function hasPremium(purchases: StorePurchase[]): boolean {
  return purchases.some(
    purchase => purchase.productId === PREMIUM_PRODUCT_ID && isPaid(purchase),
  );
}

export function createStoreBilling(
  store: HybridMembers<StoreBilling>,
): Billing {
  const premiumChange = createSignal<[isPremium: boolean]>();
  /** Identifies the newest source of the entitlement, so that a slower, older query is discarded. */
  let revision = 0;

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await store.getProducts(PRODUCT_IDS);
    const products = PRODUCT_IDS.flatMap(id =>
      storeProducts
        .filter(product => product.id === id)
        .map(({ localizedPrice }) => ({ id, localizedPrice })),
    );
    if (products.length === 0) {
      throw new Error(`The store lists none of ${PRODUCT_IDS.join(', ')}`);
    }
    return products;
  }

  /** A failure is not reported: the store lists the purchase again, and the next query retries. */
  async function settlePurchases(purchases: StorePurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter(purchase => isPaid(purchase) && !purchase.isSettled)
        .map(({ token, productId }) =>
          store.settlePurchase(token, productId !== PREMIUM_PRODUCT_ID),
        ),
    );
  }

  async function queryPremium(): Promise<boolean> {
    const purchases = await store.listPurchases();
    await settlePurchases(purchases);
    if (hasPremium(purchases)) {
      return true;
    }
    // Offline, the list comes from a cache that may be empty. Reaching the store confirms it.
    await getProducts();
    return false;
  }

  function refreshPremium(): void {
    const queryRevision = ++revision;
    queryPremium().then(
      isPremium => queryRevision === revision && premiumChange.emit(isPremium),
      () => undefined,
    );
  }

  async function runCheckout(id: ProductId): Promise<PurchaseResult> {
    const { status, purchase } = await store.startCheckout(id);
    if (status === 'cancelled') {
      return 'cancelled';
    }
    if (status === 'deferred') {
      return 'pending';
    }
    const purchases = purchase ? [purchase] : await store.listPurchases();
    await settlePurchases(purchases);
    const matches = purchases.filter(({ productId }) => productId === id);
    if (matches.some(isPaid)) {
      if (id === PREMIUM_PRODUCT_ID) {
        revision += 1;
      }
      return 'success';
    }
    return matches.some(({ isPending }) => isPending) ? 'pending' : 'failed';
  }

  async function restorePurchases(): Promise<boolean | 'cancelled'> {
    const isSynced = await store.syncPurchases();
    if (isSynced) {
      return queryPremium();
    }
    // StoreKit also reports a cancellation when offline. In that case, this rejects.
    await getProducts();
    return 'cancelled';
  }

  store.observePurchases(refreshPremium);

  return {
    getProducts,
    buyProduct: id => runCheckout(id).catch(() => 'failed'),
    restorePurchases,
    onPremiumChange: listener => {
      const unsubscribe = premiumChange.addListener(listener);
      refreshPremium();
      return unsubscribe;
    },
  };
}
