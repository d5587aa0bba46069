import { queryOptions, useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../context/connectivityStore';
import { fetchCustomerNamePage } from '../../services/customers';
import { fetchAllPages } from '../../services/pagination';
import { fetchProductPage } from '../../services/products';
import type { CustomerName, ProductSummary } from '../../types/api';
import type { OptionSource } from '../../types/list';
import { toProductOption } from '../../utils/selectOptions';
import { matchesSearch } from '../../utils/textSearch';
import { productOptions } from '../data/optionSources';

// A whole list takes many requests. `enabled: false` exempts it from the refetch after each write.
const OFFLINE_OPTIONS = { enabled: false, meta: { isRequiredOffline: true } };

const customersQuery = queryOptions({
  ...OFFLINE_OPTIONS,
  queryKey: ['sales', 'customerNames'],
  queryFn: () => fetchAllPages((cursor) => fetchCustomerNamePage({ cursor })),
});

const productsQuery = queryOptions({
  ...OFFLINE_OPTIONS,
  queryKey: ['sales', 'products'],
  queryFn: () => fetchAllPages<ProductSummary>((cursor) => fetchProductPage({ cursor })),
});

/** Caches every customer name and product for offline use, on mount and on reconnection. */
export function useSalesCatalogPrefetch(): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isRestoring || !isOnline) return;
    void queryClient.prefetchQuery(customersQuery);
    void queryClient.prefetchQuery(productsQuery);
  }, [isOnline, isRestoring, queryClient]);
}

export function useCachedCustomerNames(): CustomerName[] | undefined {
  return useQuery(customersQuery).data;
}

/** Returns the cached products, and a source that searches them without a request. */
export function useCachedProducts(): { products: ProductSummary[]; source: OptionSource } {
  const queryClient = useQueryClient();
  const { data = [], dataUpdatedAt } = useQuery(productsQuery);
  const source: OptionSource = {
    ...productOptions,
    queryKey: [...productsQuery.queryKey, dataUpdatedAt],
    async fetchPage({ search }) {
      const results = (await queryClient.ensureQueryData(productsQuery))
        .filter(({ model, category }) => matchesSearch([model, category], search))
        .map(toProductOption);
      return { results, next: null };
    },
  };
  return { products: data, source };
}
