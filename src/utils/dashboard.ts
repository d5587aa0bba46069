import { addDays, formatDate, formatPattern } from './dates';
import type { EnquiryStatus, EnquiryStatusCount, JobGroup, JobGroupCount } from '../types/api';

export function getJobCount(counts: JobGroupCount[], group: JobGroup): number {
  return counts.find((row) => row.jobGroup === group)?.count ?? 0;
}

export function getEnquiryTotals(
  counts: EnquiryStatusCount[],
  status: EnquiryStatus,
): EnquiryStatusCount {
  return counts.find((row) => row.status === status) ?? { status, count: 0, value: 0 };
}

/** `28 Dec to 3 Jan 2027` */
export function formatWeek(weekStart: string): string {
  return `${formatPattern(weekStart, 'D MMM')} to ${formatDate(addDays(weekStart, 6))}`;
}
