import type { EnquiryStatus, EnquiryStatusCount, JobGroup, JobGroupCount } from '../types/api';

export type StatusCount = { status: string; count: number };

export function sumBy<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

export function sumCounts(counts: StatusCount[]): number {
  return sumBy(counts, ({ count }) => count);
}

export function getStatusCount(counts: StatusCount[], status: string): number {
  return counts.find((row) => row.status === status)?.count ?? 0;
}

export function getJobCount(counts: JobGroupCount[], group: JobGroup): number {
  return counts.find((row) => row.jobGroup === group)?.count ?? 0;
}

export function getEnquiryTotals(
  counts: EnquiryStatusCount[],
  status: EnquiryStatus,
): EnquiryStatusCount {
  return counts.find((row) => row.status === status) ?? { status, count: 0, value: 0 };
}
