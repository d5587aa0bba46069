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

export type MessagePhoto = LocalAttachment & { isUploaded: boolean };

/** Unsent input of a form. Only a query or a reply uses the fields after `values`. */
export type FormDraft<Values> = {
  /** Names the directory of `photos`, and is the id under which a message is sent. */
  id: string;
  /** Null while nothing is entered. */
  values: Values | null;
  photos: MessagePhoto[];
  /** The server has the text, and the photos are still uploading or have failed. */
  isTextSent: boolean;
  /** Each edit of the text that was sent as a message of its own, so that a retry repeats its id. */
  followUps: { id: string; body: string }[];
};
