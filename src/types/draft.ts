import type { Assignment, AttachmentKind, ChecklistResult, OperatingStatus } from './api';
import type { Coordinates } from './device';

export type LocalAttachment = {
  id: string;
  kind: AttachmentKind;
  path: string;
  mime: string;
  caption: string;
};

export type ChecklistAnswer = { result: ChecklistResult | null; comment: string };

/** Numeric fields hold the text as typed until the report is submitted. */
export type DraftContent = {
  parameters: Record<string, string>;
  checklist: Record<string, ChecklistAnswer>;
  attachments: LocalAttachment[];
  workDone: string;
  partsReplaced: string;
  runningHours: string;
  customerRepName: string;
  signature: LocalAttachment | null;
  coordinates: Coordinates | null;
  equipmentStatus: OperatingStatus | null;
  isCorrectedAfterSigning: boolean;
  /** Marks the draft that receives the photo if Android stops the app behind the camera. */
  isCameraOpen: boolean;
};

/** `correcting` is editing after a rejection, which keeps the signature. */
type DraftState = 'editing' | 'correcting' | 'submitted';

export type Draft = {
  reportId: string;
  /** A copy of the job, so that the draft outlives the query cache and the assignment. */
  assignment: Assignment;
  state: DraftState;
  content: DraftContent;
  startedAt: string;
  submittedAt: string | null;
};
