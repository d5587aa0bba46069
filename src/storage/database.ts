import { MIGRATIONS } from './migrations';
import type { SqlConnection } from '../types/device';
import { createEmitter } from '../utils/emitter';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** Serialises access to one connection, on which overlapping transactions would interfere. */
export class LocalDatabase {
  /** Emits after each committed transaction. */
  readonly changeEvents = createEmitter();
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  /** Runs reads, or one statement that needs no change event, after all earlier tasks. */
  runTask<Result>(task: Task<Result>): Promise<Result> {
    const result = this.lastTask.then(() => task(this.connection));
    // The caller receives the rejection through `result`; later tasks still run.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async runTransaction(task: Task<unknown>): Promise<void> {
    await this.runTask(async (connection) => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        await task(connection);
        await connection.execAsync('COMMIT');
      } catch (error) {
        // After SQLITE_FULL, SQLite has already rolled back and rejects this statement.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    this.changeEvents.emit();
  }
}

export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  await database.runTransaction(async (connection) => {
    const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index >= storedVersion)
        await connection.execAsync(`${migration} PRAGMA user_version = ${index + 1};`);
    }
  });
}
