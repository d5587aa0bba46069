import {
  type ApplicantFilters,
  fetchApplicant,
  fetchApplicantCounts,
  fetchApplicantPage,
} from '../../services/onboarding';
import type { Applicant, ApplicantCounts } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useCountQuery } from '../data/useCountQuery';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useApplicantList(filters: ApplicantFilters): ListQuery<Applicant> {
  return usePagedQuery(['onboarding', 'list', filters], (cursor) =>
    fetchApplicantPage({ ...filters, cursor }),
  );
}

export function useApplicantCounts(search: string | undefined): ApplicantCounts | undefined {
  return useCountQuery(['onboarding', 'counts', search], () => fetchApplicantCounts({ search }));
}

export function useApplicant(userId: string): RecordQuery<Applicant> {
  return useRecordQuery(['onboarding', userId], () => fetchApplicant(userId));
}
