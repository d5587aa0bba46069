import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  changeEnquiryStatus,
  createEnquiry,
  type EnquiryFilters,
  fetchEnquiry,
  fetchEnquiryPage,
  fetchEnquiryStatusCounts,
  reopenEnquiry,
} from '../../services/enquiries';
import type { Enquiry, EnquiryListItem, EnquiryStatusCount } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useApiMutation } from '../data/useApiMutation';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useEnquiryList(filters: EnquiryFilters): ListQuery<EnquiryListItem> {
  return usePagedQuery(['sales', 'enquiries', 'list', filters], (cursor) =>
    fetchEnquiryPage({ ...filters, cursor }),
  );
}

export function useEnquiryStatusCounts(filters: EnquiryFilters): EnquiryStatusCount[] | undefined {
  return useQuery({
    queryKey: ['sales', 'enquiries', 'statusCounts', filters],
    queryFn: () => fetchEnquiryStatusCounts(filters),
    placeholderData: keepPreviousData,
  }).data;
}

export function useEnquiry(enquiryId: string): RecordQuery<Enquiry> {
  return useRecordQuery(['sales', 'enquiries', enquiryId], () => fetchEnquiry(enquiryId));
}

/** Binds a write and caches the enquiry that it returns, so that its screen is current at once. */
function useEnquiryMutation<Args extends unknown[]>(
  sendRequest: (...args: Args) => Promise<Enquiry>,
): (...args: Args) => Promise<Enquiry> {
  const queryClient = useQueryClient();
  return useApiMutation(async (...args: Args) => {
    const enquiry = await sendRequest(...args);
    queryClient.setQueryData(['sales', 'enquiries', enquiry.id], enquiry);
    return enquiry;
  });
}

export function useEnquiryCreation(): typeof createEnquiry {
  return useEnquiryMutation(createEnquiry);
}

export function useEnquiryStatusChange(): typeof changeEnquiryStatus {
  return useEnquiryMutation(changeEnquiryStatus);
}

export function useEnquiryReopening(): typeof reopenEnquiry {
  return useEnquiryMutation(reopenEnquiry);
}
