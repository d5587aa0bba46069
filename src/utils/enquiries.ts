import { getDaysFromToday } from './dates';
import { formatCount } from './numbers';
import type { EnquiryStatus, EnquirySummary } from '../types/api';

export const OPEN_ENQUIRY_STATUSES: EnquiryStatus[] = ['new', 'quoted', 'negotiating'];
export const FINAL_ENQUIRY_STATUSES: EnquiryStatus[] = ['won', 'lost'];
export const ENQUIRY_STATUSES = [...OPEN_ENQUIRY_STATUSES, ...FINAL_ENQUIRY_STATUSES];

export function isFinalStatus(status: EnquiryStatus): boolean {
  return FINAL_ENQUIRY_STATUSES.includes(status);
}

/** Returns the days by which an open enquiry has passed its expected close date, or 0. */
export function getOverdueDays({ status, expectedClose }: EnquirySummary): number {
  if (!expectedClose || isFinalStatus(status)) return 0;
  return Math.max(0, -getDaysFromToday(expectedClose));
}

/** `2 × Vayu S37` or `2 units, model undecided` */
export function formatInterest({ quantity, product }: EnquirySummary): string {
  return product
    ? `${quantity} × ${product.model}`
    : `${formatCount(quantity, 'unit')}, model undecided`;
}
