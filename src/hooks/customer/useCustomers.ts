import {
  createContact,
  createCustomer,
  createSite,
  deleteContact,
  fetchCustomer,
  fetchCustomerPage,
  updateContact,
  updateCustomer,
  updateSite,
} from '../../services/customers';
import type { Customer, CustomerListItem } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useApiMutation } from '../data/useApiMutation';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

type CustomerMutations = {
  createCustomer: typeof createCustomer;
  updateCustomer: typeof updateCustomer;
  createSite: typeof createSite;
  updateSite: typeof updateSite;
  createContact: typeof createContact;
  updateContact: typeof updateContact;
  deleteContact: typeof deleteContact;
};

export function useCustomerList(search: string | undefined): ListQuery<CustomerListItem> {
  return usePagedQuery(['customers', 'list', search], (cursor) =>
    fetchCustomerPage({ search, cursor }),
  );
}

export function useCustomer(customerId: string): RecordQuery<Customer> {
  return useRecordQuery(['customers', customerId], () => fetchCustomer(customerId));
}

export function useCustomerMutations(): CustomerMutations {
  return {
    createCustomer: useApiMutation(createCustomer),
    updateCustomer: useApiMutation(updateCustomer),
    createSite: useApiMutation(createSite),
    updateSite: useApiMutation(updateSite),
    createContact: useApiMutation(createContact),
    updateContact: useApiMutation(updateContact),
    deleteContact: useApiMutation(deleteContact),
  };
}
