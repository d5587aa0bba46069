import { getJson } from './apiClient';
import type { operations, Product, ProductCategory } from '../types/api';
import type { Page } from '../types/list';

export type ProductFilters = NonNullable<operations['products_list']['parameters']['query']>;

export function fetchProductPage(filters: ProductFilters): Promise<Page<Product>> {
  return getJson('/products', filters);
}

export function fetchProductCategories(): Promise<ProductCategory[]> {
  return getJson('/products/categories');
}

export function fetchProduct(productId: string): Promise<Product> {
  return getJson(`/products/${productId}`);
}
