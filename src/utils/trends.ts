import { formatDate, formatShortDate } from './dates';
import { formatQuantity } from './numbers';
import { formatRange } from './ranges';
import type { ChecklistEntry, Trend, TrendReading } from '../types/api';

// The share of the value axis that is added beyond the readings where the range has no limit.
const OPEN_END_MARGIN = 0.25;
const NO_BREAK_SPACE = '\u00A0';

type ValueAxis = { bottom: number; top: number };

/** Returns a non-empty axis that includes all `values` and the limits of the range. */
export function calculateValueAxis(
  values: number[],
  { min, max }: Pick<Trend, 'min' | 'max'>,
): ValueAxis {
  const includedValues = [...values, min, max].filter((value) => value !== null);
  const lowest = Math.min(...includedValues);
  const highest = Math.max(...includedValues);
  if (lowest === highest) return { bottom: lowest - 1, top: highest + 1 };
  const margin = (highest - lowest) * OPEN_END_MARGIN;
  return {
    bottom: min === null ? lowest - margin : lowest,
    top: max === null ? highest + margin : highest,
  };
}

export function isLatestOutOfRange({ readings }: Trend): boolean {
  return readings.at(-1)?.outOfRange === true;
}

export function findDefaultTrend(trends: Trend[]): Trend | undefined {
  return trends.find(isLatestOutOfRange) ?? trends.find(({ drift }) => drift) ?? trends[0];
}

/** `91 °C on 15 Oct` */
export function formatLatestReading({ readings, unit }: Trend): string {
  const reading = readings.at(-1);
  if (!reading) return '';
  return `${formatQuantity(reading.value, unit)} on ${formatShortDate(reading.submittedAt)}`;
}

export function describeReading(reading: TrendReading, unit: string): string {
  const description = `${formatQuantity(reading.value, unit)} on ${formatDate(reading.submittedAt)}`;
  return reading.outOfRange ? `${description}, out of range` : description;
}

/** Explains the server's drift label, or else the band. */
export function describeTrend(trend: Trend): string {
  if (trend.drift) {
    const change = `It ${trend.drift === 'rising' ? 'rose' : 'fell'} three times in a row`;
    return isLatestOutOfRange(trend)
      ? `${change} and is outside its range.`
      : `${change} and, at this rate, leaves its range within two more visits.`;
  }
  if (trend.min === null && trend.max === null) return 'This reading has no set range.';
  const range = `${formatRange(trend).toLowerCase()} ${trend.unit}`.trim();
  return `The green band is the allowed range, ${range.replaceAll(' ', NO_BREAK_SPACE)}.`;
}

/** Returns the failed entries, then those that need attention. */
export function selectFindings(checklist: ChecklistEntry[]): ChecklistEntry[] {
  return [
    ...checklist.filter(({ result }) => result === 'failed'),
    ...checklist.filter(({ result }) => result === 'attention'),
  ];
}
