import { z } from 'zod';
import { create } from 'zustand';
import { definePersistence } from '@/src/libs/storage/persistence';
import {
  PREMIUM_PRODUCT_ID,
  type Billing,
  type Product,
  type ProductId,
  type PurchaseResult,
} from '@/src/types/billing.type';

export type RestoreResult = 'restored' | 'notFound' | 'cancelled' | 'failed';

interface BillingState {
  /** The store's last known entitlement. Only an answer from the store changes it. */
  premium: boolean;
  products: Product[];
  productsStatus: 'loading' | 'ready' | 'failed';
  /** The purchase in progress, or the outcome that is being shown. */
  purchase: { productId: ProductId; status: PurchaseResult | 'buying' } | null;
  isRestoring: boolean;
}

export const useBillingStore = create<BillingState>(() => ({
  premium: false,
  products: [],
  productsStatus: 'loading',
  purchase: null,
  isRestoring: false,
}));

function isPendingPremium(purchase: BillingState['purchase']): boolean {
  return (
    purchase?.productId === PREMIUM_PRODUCT_ID && purchase.status === 'pending'
  );
}

export function setPremium(premium: boolean): void {
  useBillingStore.setState(({ purchase }) => ({
    premium,
    purchase: premium && isPendingPremium(purchase) ? null : purchase,
  }));
}

export async function loadProducts(billing: Billing): Promise<void> {
  useBillingStore.setState({ productsStatus: 'loading' });
  try {
    const products = await billing.getProducts();
    useBillingStore.setState({ products, productsStatus: 'ready' });
  } catch {
    useBillingStore.setState({ products: [], productsStatus: 'failed' });
  }
}

/** Does nothing while another purchase is in progress. */
export async function buyProduct(
  billing: Billing,
  productId: ProductId,
): Promise<void> {
  if (useBillingStore.getState().purchase?.status === 'buying') {
    return;
  }
  useBillingStore.setState({ purchase: { productId, status: 'buying' } });
  const status = await billing
    .buyProduct(productId)
    .catch(() => 'failed' as const);
  useBillingStore.setState(({ premium }) => ({
    purchase: { productId, status },
    premium:
      premium || (status === 'success' && productId === PREMIUM_PRODUCT_ID),
  }));
}

/** Keeps a purchase in progress, and a pending premium purchase, which explains the lock. */
export function dismissPurchaseOutcome(): void {
  const { purchase } = useBillingStore.getState();
  if (purchase?.status !== 'buying' && !isPendingPremium(purchase)) {
    useBillingStore.setState({ purchase: null });
  }
}

export async function restorePurchases(
  billing: Billing,
): Promise<RestoreResult> {
  useBillingStore.setState({ isRestoring: true });
  try {
    const result = await billing.restorePurchases();
    if (result === 'cancelled') {
      return 'cancelled';
    }
    setPremium(result);
    return result ? 'restored' : 'notFound';
  } catch {
    return 'failed';
  } finally {
    useBillingStore.setState({ isRestoring: false });
  }
}

export const billingPersistence = definePersistence(useBillingStore, {
  key: 'billing',
  serialize: ({ premium }) => ({ premium }),
  restore: reader => ({
    premium: reader.readValue('premium', z.boolean()) ?? false,
  }),
});
