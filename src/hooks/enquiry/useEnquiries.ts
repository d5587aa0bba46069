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
import { useCountQuery } from '../data/useCountQuery';
import { usePagedQuery } from '../data/usePagedQuery';
import { useRecordMutation } from '../data/useRecordMutation';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useEnquiryList(filters: EnquiryFilters): ListQuery<EnquiryListItem> {
  return usePagedQuery(['sales', 'enquiries', 'list', filters], (cursor) =>
    fetchEnquiryPage({ ...filters, cursor }),
  );
}

export function useEnquiryStatusCounts(filters: EnquiryFilters): EnquiryStatusCount[] | undefined {
  return useCountQuery(['sales', 'enquiries', 'statusCounts', filters], () =>
    fetchEnquiryStatusCounts(filters),
  );
}

export function useEnquiry(enquiryId: string): RecordQuery<Enquiry> {
  return useRecordQuery(['sales', 'enquiries', enquiryId], () => fetchEnquiry(enquiryId));
}

export function useCreateEnquiry(): typeof createEnquiry {
  return useRecordMutation(['sales', 'enquiries'], createEnquiry);
}

export function useChangeEnquiryStatus(): typeof changeEnquiryStatus {
  return useRecordMutation(['sales', 'enquiries'], changeEnquiryStatus);
}

export function useReopenEnquiry(): typeof reopenEnquiry {
  return useRecordMutation(['sales', 'enquiries'], reopenEnquiry);
}
