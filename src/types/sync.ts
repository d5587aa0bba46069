import type {
  ErrorDetail,
  MeetingCreateRequest,
  ProductSummary,
  ReportStartRequest,
  ReportSubmitRequest,
} from './api';
import type { Draft, LocalAttachment } from './draft';

export type LocalMeeting = {
  body: MeetingCreateRequest;
  /** A copy of the enquiry's product, so that the meeting outlives the query cache. */
  product: ProductSummary | null;
};

export type SyncOperation =
  | { type: 'startReport'; body: ReportStartRequest }
  | { type: 'uploadAttachment'; attachment: LocalAttachment }
  | { type: 'submitReport'; jobId: string; body: ReportSubmitRequest }
  | { type: 'deleteReport' }
  | ({ type: 'createMeeting'; locationDeadlineMs?: number } & LocalMeeting)
  | { type: 'deleteMeeting' };

/** `failed`: an upload used up its retries. `rejected`: a retry alone cannot succeed. */
type QueueStatus = 'queued' | 'uploading' | 'failed' | 'rejected';

export type QueueRow = {
  id: number;
  /** The id of the record being sent. Rows with the same subject run strictly in order. */
  subjectId: string;
  operation: SyncOperation;
  status: QueueStatus;
  attemptCount: number;
  retryAtMs: number;
  error: ErrorDetail | null;
};

/** A submitted report that the server has not acknowledged. */
export type ReportUpload = {
  id: string;
  draft: Draft;
  /** The report's first unfinished row, whose status is the report's. */
  currentRow: QueueRow;
  sentFileCount: number;
  fileCount: number;
};

/** A saved meeting that the server has not acknowledged. */
export type MeetingUpload = LocalMeeting & {
  id: string;
  currentRow: QueueRow;
  isLocating: boolean;
};

export type Upload = ReportUpload | MeetingUpload;
