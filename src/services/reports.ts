import { deleteRecord, getJson, postJson } from './apiClient';
import type {
  operations,
  ReportStartRequest,
  ReportState,
  ReportSubmitRequest,
  ReportSummary,
  ServiceReport,
} from '../types/api';
import type { Page } from '../types/list';

export type ReportFilters = NonNullable<operations['reports_list']['parameters']['query']>;

export function fetchReportPage(filters: ReportFilters): Promise<Page<ReportSummary>> {
  return getJson('/reports', filters);
}

export function fetchReport(reportId: string): Promise<ServiceReport> {
  return getJson(`/reports/${reportId}`);
}

export function startReport(body: ReportStartRequest, signal: AbortSignal): Promise<ReportState> {
  return postJson('/reports', body, signal);
}

export function submitReport(
  reportId: string,
  body: ReportSubmitRequest,
  signal: AbortSignal,
): Promise<ServiceReport> {
  return postJson(`/reports/${reportId}/submit`, body, signal);
}

export function deleteReport(reportId: string, signal: AbortSignal): Promise<void> {
  return deleteRecord(`/reports/${reportId}`, signal);
}
