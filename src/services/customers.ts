import { getJson } from './apiClient';
import type { CustomerName } from '../types/api';
import type { Page } from '../types/list';

export function fetchCustomerNamePage(filters: {
  search?: string;
  cursor?: string;
}): Promise<Page<CustomerName>> {
  return getJson('/customer-names', filters);
}
