import { getJson, postJson } from './apiClient';
import type {
  Enquiry,
  EnquiryInputRequest,
  EnquiryListItem,
  EnquiryStatusCount,
  EnquiryStatusInputRequest,
  operations,
} from '../types/api';
import type { Page } from '../types/list';

export type EnquiryFilters = NonNullable<operations['enquiries_list']['parameters']['query']>;

export function fetchEnquiryPage(filters: EnquiryFilters): Promise<Page<EnquiryListItem>> {
  return getJson('/enquiries', filters);
}

export function fetchEnquiryStatusCounts(filters: EnquiryFilters): Promise<EnquiryStatusCount[]> {
  return getJson('/enquiries/status-counts', filters);
}

export function fetchEnquiry(enquiryId: string): Promise<Enquiry> {
  return getJson(`/enquiries/${enquiryId}`);
}

export function createEnquiry(meetingId: string, body: EnquiryInputRequest): Promise<Enquiry> {
  return postJson(`/meetings/${meetingId}/enquiries`, body);
}

export function changeEnquiryStatus(
  enquiryId: string,
  body: EnquiryStatusInputRequest,
): Promise<Enquiry> {
  return postJson(`/enquiries/${enquiryId}/status`, body);
}

/** Resolves to the new enquiry. */
export function reopenEnquiry(enquiryId: string): Promise<Enquiry> {
  return postJson(`/enquiries/${enquiryId}/reopen`);
}
