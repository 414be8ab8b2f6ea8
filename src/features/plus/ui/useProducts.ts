import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import type { PlusProduct } from '../domain/product';

const PRODUCTS_TIMEOUT_MS = 20_000;

type ProductsState = { status: 'loading' | 'unreachable' } | { status: 'ready'; products: PlusProduct[] };

/** Loads the store's products on mount and on each retry. */
export function useProducts() {
  const { billing } = useServices();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    pTimeout(billing.getProducts(), { milliseconds: PRODUCTS_TIMEOUT_MS }).then(
      (products) => setState({ status: 'ready', products }),
      () => setState({ status: 'unreachable' }),
    );
  }, [billing, isLoading]);

  return { state, retryLoad: () => setState({ status: 'loading' }) };
}
