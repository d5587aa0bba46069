import { getJson, postJson } from './apiClient';
import type { Applicant, ApplicantCounts, CustomerCreateRequest, operations } from '../types/api';
import type { Page } from '../types/list';

export type ApplicantFilters = NonNullable<operations['onboarding_list']['parameters']['query']>;

export function fetchApplicantPage(filters: ApplicantFilters): Promise<Page<Applicant>> {
  return getJson('/onboarding', filters);
}

export function fetchApplicantCounts(filters: ApplicantFilters): Promise<ApplicantCounts> {
  return getJson('/onboarding/counts', filters);
}

export function fetchApplicant(userId: string): Promise<Applicant> {
  return getJson(`/onboarding/${userId}`);
}

export function approveRequest(userId: string, customerId: string): Promise<Applicant> {
  return postJson(`/onboarding/${userId}/approve`, { customerId });
}

export function approveWithNewCustomer(
  userId: string,
  body: CustomerCreateRequest,
): Promise<Applicant> {
  return postJson(`/onboarding/${userId}/approve-new-customer`, body);
}

export function rejectRequest(userId: string, reason: string): Promise<Applicant> {
  return postJson(`/onboarding/${userId}/reject`, { reason });
}

export function confirmLink(userId: string): Promise<Applicant> {
  return postJson(`/onboarding/${userId}/confirm`);
}

export function unlinkUser(userId: string): Promise<Applicant> {
  return postJson(`/onboarding/${userId}/unlink`);
}
