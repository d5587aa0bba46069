import {
  fetchProduct,
  fetchProductCategories,
  fetchProductPage,
  type ProductFilters,
} from '../../services/products';
import type { Product, ProductCategory } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useProductList(filters: ProductFilters): ListQuery<Product> {
  return usePagedQuery(['products', 'list', filters], (cursor) =>
    fetchProductPage({ ...filters, cursor }),
  );
}

export function useProductCategories(): ProductCategory[] {
  return useRecordQuery(['products', 'categories'], fetchProductCategories).data ?? [];
}

export function useProduct(productId: string): RecordQuery<Product> {
  return useRecordQuery(['products', productId], () => fetchProduct(productId));
}
