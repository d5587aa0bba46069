import { completeOperation, sendOperation } from './operations';
import { applyRetryPolicy, UNDELIVERED_DETAIL } from './retryPolicy';
import { selectQueueRows, updateQueueRow } from '../storage/queue';
import type { UserStorage } from '../storage/userStorage';
import type { QueueRow } from '../types/sync';
import { ApiError, type ApiErrorKind } from '../utils/apiError';
import { createEmitter } from '../utils/emitter';
import { getRemainingWaitMs, isBlocked } from '../utils/queue';

type SendResult = 'acknowledged' | 'undelivered' | ApiErrorKind;

// Connectivity can return without a network event, such as after a captive portal's login.
const OFFLINE_POLL_INTERVAL_MS = 15_000;

/** Sends one user's queue, one request at a time, in creation order. */
export class SyncWorker {
  /** Emits each row that the server has acknowledged, before its local data is deleted. */
  readonly acknowledgementEvents = createEmitter<QueueRow>();
  private readonly abortController = new AbortController();
  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: UserStorage,
    private readonly onUnexpectedError: (error: unknown) => void,
  ) {}

  /** Sends every row that is due. Never rejects, and is safe to call during a run. */
  processQueue(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  /** Stops permanently, so that no row is sent with the next user's token. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  private get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.sendDueRows();
      } catch (error) {
        if (!this.isStopped) this.onUnexpectedError(error);
        this.scheduleRun(OFFLINE_POLL_INTERVAL_MS);
      }
    }
    this.activeRun = null;
  }

  private async sendDueRows(): Promise<void> {
    // These rows wait for the next run, so that they do not block the rows of other subjects.
    const undeliveredRowIds = new Set<number>();
    while (!this.isStopped) {
      const rows = getUnblockedRows(await this.storage.database.runTask(selectQueueRows));
      if (rows.length === 0) return;
      const waitsMs = rows.map((row) =>
        undeliveredRowIds.has(row.id) ? OFFLINE_POLL_INTERVAL_MS : getRemainingWaitMs(row),
      );
      const dueRow = rows[waitsMs.indexOf(0)];
      if (!dueRow) return this.scheduleRun(Math.min(...waitsMs));
      const result = await this.sendRow(dueRow);
      if (result === 'undelivered') undeliveredRowIds.add(dueRow.id);
      if (result === 'offline') return this.scheduleRun(OFFLINE_POLL_INTERVAL_MS);
      if (result === 'unauthorized') return;
    }
  }

  private async sendRow(row: QueueRow): Promise<SendResult> {
    await this.saveRow({ ...row, status: 'uploading' });
    try {
      await sendOperation(this.storage, row, this.abortController.signal);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const nextRow = await applyRetryPolicy(row, error);
      await this.saveRow(nextRow);
      return nextRow.error === UNDELIVERED_DETAIL ? 'undelivered' : error.kind;
    }
    this.acknowledgementEvents.emit(row);
    await completeOperation(this.storage, row);
    return 'acknowledged';
  }

  private saveRow(row: QueueRow): Promise<void> {
    return this.storage.database.runTransaction((connection) => updateQueueRow(connection, row));
  }

  private scheduleRun(delayMs: number): void {
    if (!this.isStopped) this.retryTimer = setTimeout(() => void this.processQueue(), delayMs);
  }
}

/** Returns each subject's first row, unless it waits for the user. `uploading` rows were interrupted. */
function getUnblockedRows(rows: QueueRow[]): QueueRow[] {
  const firstRows = new Map<string, QueueRow>();
  for (const row of rows) {
    if (!firstRows.has(row.subjectId)) firstRows.set(row.subjectId, row);
  }
  return [...firstRows.values()].filter((row) => !isBlocked(row));
}
