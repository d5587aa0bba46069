import { formatNumber } from './numbers';

type Range = { min: number | null; max: number | null };

/** Returns the distance above (positive) or below (negative) the inclusive range, or 0 inside it. */
export function getRangeDeviation(value: number, { min, max }: Range): number {
  if (max !== null && value > max) return value - max;
  if (min !== null && value < min) return value - min;
  return 0;
}

export function formatRange({ min, max }: Range): string {
  if (min !== null && max !== null) return `${formatNumber(min)} to ${formatNumber(max)}`;
  if (max !== null) return `Up to ${formatNumber(max)}`;
  if (min !== null) return `At least ${formatNumber(min)}`;
  return 'No set range';
}
