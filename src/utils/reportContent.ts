import { parseDecimalInput } from './numbers';
import { validateReport } from './reportValidation';
import type { Assignment, ReportSubmitRequest } from '../types/api';
import type { DraftContent } from '../types/draft';

export const EMPTY_DRAFT_CONTENT: DraftContent = {
  parameters: {},
  checklist: {},
  attachments: [],
  workDone: '',
  partsReplaced: '',
  runningHours: '',
  customerRepName: '',
  signature: null,
  coordinates: null,
  equipmentStatus: null,
  isCorrectedAfterSigning: false,
  isCameraOpen: false,
};

/** Counts the entries that submission requires, and those that are valid. */
export function calculateProgress(
  content: DraftContent,
  assignment: Assignment,
): { completedCount: number; totalCount: number } {
  const totalCount = validateReport(EMPTY_DRAFT_CONTENT, assignment).length;
  const errorCount = validateReport(content, assignment).length;
  return { completedCount: Math.max(0, totalCount - errorCount), totalCount };
}

/** `content` must have passed validateReport. */
export function buildSubmitRequest(
  content: DraftContent,
  submittedAt: string,
): ReportSubmitRequest {
  return {
    parameters: Object.entries(content.parameters).map(([key, text]) => ({
      key,
      value: parseDecimalInput(text),
    })),
    checklist: Object.entries(content.checklist).map(([key, answer]) => ({ key, ...answer })),
    workDone: content.workDone,
    partsReplaced: content.partsReplaced,
    runningHours: Number(parseDecimalInput(content.runningHours)),
    customerRepName: content.customerRepName,
    signatureFileId: content.signature?.id,
    attachments: content.attachments.map(({ id, caption }) => ({ id, caption })),
    equipmentStatus: content.equipmentStatus,
    isCorrectedAfterSigning: content.isCorrectedAfterSigning,
    submittedAt,
  };
}
