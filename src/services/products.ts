import { getJson } from './apiClient';
import type { operations, Product } from '../types/api';
import type { Page } from '../types/list';

export type ProductFilters = NonNullable<operations['products_list']['parameters']['query']>;

export function fetchProductPage(filters: ProductFilters): Promise<Page<Product>> {
  return getJson('/products', filters);
}
