import { completeOperation, sendOperation } from './operations';
import { applyRetryPolicy } from './retryPolicy';
import { selectQueueRows, updateQueueRow } from '../storage/queue';
import type { UserStorage } from '../storage/userStorage';
import type { QueueRow } from '../types/sync';
import { ApiError } from '../utils/apiError';
import { createEmitter } from '../utils/emitter';
import { isBlocked } from '../utils/queue';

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
    while (!this.isStopped) {
      const rows = getUnblockedRows(await this.storage.database.runTask(selectQueueRows));
      if (rows.length === 0) return;
      const dueRow = rows.find(({ retryAtMs }) => retryAtMs <= Date.now());
      if (!dueRow)
        return this.scheduleRun(Math.min(...rows.map(({ retryAtMs }) => retryAtMs)) - Date.now());
      const error = await this.sendRow(dueRow);
      if (error?.kind === 'offline') return this.scheduleRun(OFFLINE_POLL_INTERVAL_MS);
      if (error?.kind === 'unauthorized') return;
    }
  }

  private async sendRow(row: QueueRow): Promise<ApiError | null> {
    await this.saveRow({ ...row, status: 'uploading' });
    try {
      await sendOperation(this.storage, row, this.abortController.signal);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await this.saveRow(await applyRetryPolicy(row, error));
      return error;
    }
    this.acknowledgementEvents.emit(row);
    await completeOperation(this.storage, row);
    return null;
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
