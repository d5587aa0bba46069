/** Submission rules. server/plenum/reports/validation.py applies the same rules on arrival. */
import { formatNumber, parseDecimalInput } from './numbers';
import type { Assignment, EquipmentSummary } from '../types/api';
import type { ChecklistAnswer, DraftContent } from '../types/draft';

export const REPORT_SECTIONS = ['Parameters', 'Checklist', 'Media', 'Summary'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

type Violation = { code: string; message: string };
type ReportError = Violation & { section: ReportSection; field: string };

const MAX_RUNNING_HOURS = 999_999;
const HOURS_TOLERANCE = 500;
const MS_PER_HOUR = 3_600_000;

export function validateReading(text: string, isRequired: boolean): Violation | null {
  const value = parseDecimalInput(text);
  if (Number.isNaN(value)) return { code: 'invalid', message: 'Enter a number, like 7.5.' };
  if (value === null && isRequired) return { code: 'required', message: 'Enter this reading.' };
  return null;
}

export function validateChecklistAnswer(answer: ChecklistAnswer | undefined): Violation | null {
  if (!answer?.result) return { code: 'required', message: 'Choose a result.' };
  if (answer.result === 'failed' && answer.comment.trim() === '') {
    return { code: 'comment_required', message: 'Add a comment for a failed item.' };
  }
  return null;
}

export function validateRunningHours(text: string, minimumHours: number): Violation | null {
  const hours = parseDecimalInput(text);
  if (hours === null) return { code: 'required', message: 'Enter the running hours.' };
  if (Number.isNaN(hours)) return { code: 'invalid', message: 'Enter a number, like 5200.' };
  if (hours < minimumHours) {
    return {
      code: 'hours_too_low',
      message: `Running hours can't be less than ${formatNumber(minimumHours)}.`,
    };
  }
  if (hours > MAX_RUNNING_HOURS) {
    return {
      code: 'invalid',
      message: `Running hours can't be more than ${formatNumber(MAX_RUNNING_HOURS)}.`,
    };
  }
  if (Number(hours.toFixed(2)) !== hours)
    return { code: 'invalid', message: 'Use two decimal places at most.' };
  return null;
}

export function validateSignature(signature: DraftContent['signature']): Violation | null {
  return signature ? null : { code: 'required', message: 'Ask the customer to sign.' };
}

/** Returns the violated rules in the order of the editor's fields. */
export function validateReport(content: DraftContent, assignment: Assignment): ReportError[] {
  const errors: ReportError[] = [];
  const addError = (section: ReportSection, field: string, violation: Violation | null): void => {
    if (violation) errors.push({ ...violation, section, field });
  };
  for (const { key, required } of assignment.parameterTemplate.items) {
    addError(
      'Parameters',
      `parameters.${key}`,
      validateReading(content.parameters[key] ?? '', required),
    );
  }
  for (const { key } of assignment.checklistTemplate.items) {
    addError('Checklist', `checklist.${key}`, validateChecklistAnswer(content.checklist[key]));
  }
  addError(
    'Summary',
    'runningHours',
    validateRunningHours(content.runningHours, assignment.equipment.runningHours),
  );
  addError('Summary', 'signatureFileId', validateSignature(content.signature));
  return errors;
}

/** True if `hours` exceeds continuous running since the last reading by more than the tolerance. */
export function isImplausibleHours(
  hours: number,
  equipment: Pick<EquipmentSummary, 'runningHours' | 'hoursRecordedAt'>,
): boolean {
  const elapsedHours =
    Math.max(0, Date.now() - Date.parse(equipment.hoursRecordedAt)) / MS_PER_HOUR;
  return hours > equipment.runningHours + elapsedHours + HOURS_TOLERANCE;
}
