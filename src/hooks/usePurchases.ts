import { useEffect } from 'react';
import {
  buyProduct,
  dismissPurchaseOutcome,
  loadProducts,
  useBillingStore,
} from '@/src/store/useBillingStore';
import type { ProductId } from '@/src/types/billing.type';
import { useServices } from './useServices';

/** Loads the prices of `productIds` on mount, and dismisses a finished purchase on unmount. */
export function usePurchases(productIds: readonly ProductId[]) {
  const { billing } = useServices();
  const { products, productsStatus, purchase } = useBillingStore();
  const offeredProducts = productIds.flatMap(productId =>
    products.filter(({ id }) => id === productId),
  );

  useEffect(() => {
    loadProducts(billing);
    return dismissPurchaseOutcome;
  }, [billing]);

  return {
    products: offeredProducts,
    isLoading: productsStatus === 'loading',
    /** Also true when the store answers without any of `productIds`. */
    isUnavailable: productsStatus !== 'loading' && offeredProducts.length === 0,
    purchase:
      purchase && productIds.includes(purchase.productId) ? purchase : null,
    reloadProducts: () => loadProducts(billing),
    buyProduct: (productId: ProductId) => buyProduct(billing, productId),
  };
}
