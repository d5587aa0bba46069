import type { QueryClient } from '@tanstack/react-query';

import { fetchReport, fetchReportPage, type ReportFilters } from '../../services/reports';
import type { ReportSummary, ServiceReport } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { prefetchFirstPage, usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useReportList(filters: ReportFilters): ListQuery<ReportSummary> {
  return usePagedQuery(['reports', 'list', filters], (cursor) =>
    fetchReportPage({ ...filters, cursor }),
  );
}

export function prefetchReports(queryClient: QueryClient, filters: ReportFilters): Promise<void> {
  return prefetchFirstPage(queryClient, ['reports', 'list', filters], (cursor) =>
    fetchReportPage({ ...filters, cursor }),
  );
}

export function useReport(reportId: string): RecordQuery<ServiceReport> {
  return useRecordQuery(['reports', reportId], () => fetchReport(reportId));
}
