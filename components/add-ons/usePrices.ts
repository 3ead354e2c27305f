/** The store's prices, asked for when the Store is first shown. */
import { useCallback, useEffect, useState } from 'react';

import { billing } from '@/services/billing/BillingService';
import type { Product, ProductId } from '@/types/purchases';

interface Prices {
  priceOf: (productId: ProductId) => string | undefined;
  isUnreachable: boolean;
  reload: () => void;
}

export function usePrices(): Prices {
  const [products, setProducts] = useState<Product[] | null>([]);
  const reload = useCallback((): void => void billing.getProducts().then(setProducts, () => setProducts(null)), []);
  useEffect(reload, [reload]);
  return {
    priceOf: (id) => products?.find(({ productId }) => productId === id)?.price,
    isUnreachable: products === null,
    reload,
  };
}
