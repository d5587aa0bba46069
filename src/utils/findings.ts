import { formatDate } from './dates';
import { formatQuantity } from './numbers';
import { toEquipmentOption } from './selectOptions';
import type { Findings, FlaggedReading } from '../types/api';
import type { JobRoutes } from '../types/routes/job';

const MAX_DESCRIPTION_LENGTH = 2000;

export type Reason = {
  id: string;
  kind: 'down' | 'failed' | 'out_of_range' | 'rising' | 'falling';
  title: string;
  detail: string;
};

/** Returns why the equipment needs attention, most severe first. */
export function listReasons({ downSince, failedItems, flaggedReadings }: Findings): Reason[] {
  const outages: Reason[] = downSince
    ? [
        {
          id: 'down',
          kind: 'down',
          title: 'Unit is down',
          detail: `Since ${formatDate(downSince)}.`,
        },
      ]
    : [];
  const failures = failedItems.map(({ key, label, comment }): Reason => ({
    id: `checklist.${key}`,
    kind: 'failed',
    title: `${label} failed`,
    detail: comment,
  }));
  return [
    ...outages,
    ...failures,
    ...flaggedReadings.filter(({ outOfRange }) => outOfRange).map(describeOutOfRange),
    ...flaggedReadings.filter(({ outOfRange }) => !outOfRange).map(describeDrift),
  ];
}

function describeOutOfRange(reading: FlaggedReading): Reason {
  const { key, label, value, unit, max, drift } = reading;
  const isHigh = max !== null && value > max;
  const comparison = `${isHigh ? 'above' : 'below'} ${formatLimit(reading, isHigh)}`;
  return {
    id: `parameters.${key}`,
    kind: 'out_of_range',
    title: `${label} out of range${drift ? ` and ${drift}` : ''}`,
    detail: `${formatQuantity(value, unit)} is ${comparison}.`,
  };
}

function describeDrift(reading: FlaggedReading): Reason {
  const { key, label, value, unit, drift } = reading;
  const isRising = drift === 'rising';
  const limit = formatLimit(reading, isRising);
  return {
    id: `parameters.${key}`,
    kind: isRising ? 'rising' : 'falling',
    title: `${label} ${drift}`,
    detail: `Now ${formatQuantity(value, unit)}. At this rate it passes ${limit} within two visits.`,
  };
}

function formatLimit({ min, max, unit }: FlaggedReading, isUpper: boolean): string {
  const limit = isUpper ? max : min;
  const name = isUpper ? 'the maximum' : 'the minimum';
  return limit === null ? name : `${name} of ${formatQuantity(limit, unit)}`;
}

/** Returns the latest report, unless it found nothing and the equipment is only down. */
export function getSourceReport(findings: Findings): { id: string; submittedAt: string } | null {
  const { reportId, reportedAt, failedItems, flaggedReadings } = findings;
  if (!reportId || !reportedAt || failedItems.length + flaggedReadings.length === 0) return null;
  return { id: reportId, submittedAt: reportedAt };
}

export function buildFollowUpParams(findings: Findings): JobRoutes['JobForm'] {
  const lines = listReasons(findings).map(({ title, detail }) => `${title}. ${detail}`);
  return {
    equipment: toEquipmentOption(findings.equipment),
    type: findings.downSince || findings.failedItems.length > 0 ? 'breakdown' : 'audit',
    // Slicing code points keeps surrogate pairs whole.
    description: [...lines.join('\n')].slice(0, MAX_DESCRIPTION_LENGTH).join(''),
    followUpReportId: getSourceReport(findings)?.id,
  };
}
