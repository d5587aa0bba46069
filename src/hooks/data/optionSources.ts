/** The rows that searchable sheets offer. */
import { fetchCustomerNamePage } from '../../services/customers';
import { type EquipmentFilters, fetchEquipmentPage } from '../../services/equipment';
import { mapPage } from '../../services/pagination';
import { fetchProductPage } from '../../services/products';
import { fetchSitePage } from '../../services/sites';
import type { OptionSource } from '../../types/list';
import { toEquipmentOption, toProductOption, toSiteOption } from '../../utils/selectOptions';

export const customerOptions: OptionSource = {
  queryKey: ['customers'],
  searchPlaceholder: 'Company name',
  emptyMessage: 'Customers appear here once they are added.',
  fetchPage: async (params) =>
    mapPage(await fetchCustomerNamePage(params), ({ id, companyName }) => ({
      id,
      label: companyName,
    })),
};

export const productOptions: OptionSource = {
  queryKey: ['products'],
  searchPlaceholder: 'Model or category',
  emptyMessage: 'The catalogue has no products yet.',
  fetchPage: async (params) => mapPage(await fetchProductPage(params), toProductOption),
};

export function getSiteOptions(customerId?: string): OptionSource {
  return {
    queryKey: ['equipment', 'sites', customerId],
    searchPlaceholder: 'Site or address',
    emptyMessage: 'Sites appear here once they are added.',
    fetchPage: async (params) =>
      mapPage(await fetchSitePage({ customerId, ...params }), toSiteOption),
  };
}

export function getEquipmentOptions(filters: EquipmentFilters = {}): OptionSource {
  return {
    queryKey: ['equipment', filters],
    searchPlaceholder: 'Serial number or model',
    emptyMessage: 'Units appear here once they are registered.',
    fetchPage: async (params) =>
      mapPage(await fetchEquipmentPage({ ...filters, ...params }), toEquipmentOption),
  };
}
