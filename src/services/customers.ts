import { apiClient, deleteRecord, getJson, postJson } from './apiClient';
import type {
  Contact,
  ContactWriteRequest,
  Customer,
  CustomerCreateRequest,
  CustomerListItem,
  CustomerName,
  CustomerSiteCreateRequest,
  PatchedContactWriteRequest,
  PatchedCustomerSiteUpdateRequest,
  PatchedCustomerUpdateRequest,
  Site,
} from '../types/api';
import type { Page } from '../types/list';

type CustomerFilters = { search?: string; cursor?: string };

export function fetchCustomerNamePage(filters: CustomerFilters): Promise<Page<CustomerName>> {
  return getJson('/customer-names', filters);
}

export function fetchCustomerPage(filters: CustomerFilters): Promise<Page<CustomerListItem>> {
  return getJson('/customers', filters);
}

export function fetchCustomer(customerId: string): Promise<Customer> {
  return getJson(`/customers/${customerId}`);
}

export function createCustomer(body: CustomerCreateRequest): Promise<Customer> {
  return postJson('/customers', body);
}

export async function updateCustomer(
  customerId: string,
  body: PatchedCustomerUpdateRequest,
): Promise<void> {
  await apiClient.patch(`/customers/${customerId}`, body);
}

export function createSite(customerId: string, body: CustomerSiteCreateRequest): Promise<Site> {
  return postJson(`/customers/${customerId}/sites`, body);
}

export async function updateSite(
  site: Site,
  body: PatchedCustomerSiteUpdateRequest,
): Promise<void> {
  await apiClient.patch(`/customers/${site.customerId}/sites/${site.id}`, body);
}

export function createContact(customerId: string, body: ContactWriteRequest): Promise<Contact> {
  return postJson(`/customers/${customerId}/contacts`, body);
}

export async function updateContact(
  contact: Contact,
  body: PatchedContactWriteRequest,
): Promise<void> {
  await apiClient.patch(`/customers/${contact.customerId}/contacts/${contact.id}`, body);
}

export function deleteContact(contact: Contact): Promise<void> {
  return deleteRecord(`/customers/${contact.customerId}/contacts/${contact.id}`);
}
