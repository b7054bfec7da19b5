import type { Unsubscribe } from './common.type';

export const PREMIUM_PRODUCT_ID = 'beamdeck.premium';
export const TIP_PRODUCT_IDS = [
  'beamdeck.tip.small',
  'beamdeck.tip.medium',
  'beamdeck.tip.large',
] as const;

export type ProductId =
  typeof PREMIUM_PRODUCT_ID | (typeof TIP_PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the buyer's currency. */
  localizedPrice: string;
}

export type PurchaseResult = 'success' | 'cancelled' | 'failed' | 'pending';

export interface Billing {
  /** Rejects when the store is unreachable. */
  getProducts(): Promise<Product[]>;
  /** `success` means verified, and finished, acknowledged or consumed. */
  buyProduct(id: ProductId): Promise<PurchaseResult>;
  /**
   * Resolves with the premium entitlement, or with `cancelled` if the user dismisses
   * the sign-in prompt. It rejects when the store is unreachable.
   */
  restorePurchases(): Promise<boolean | 'cancelled'>;
  /**
   * Reports the entitlement at subscription and after each purchase or refund that
   * happens outside `buyProduct`. A query that fails reports nothing.
   */
  onPremiumChange(listener: (isPremium: boolean) => void): Unsubscribe;
}
