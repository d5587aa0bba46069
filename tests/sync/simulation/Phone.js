import { createSqlJsConnection } from '../../../dev/fakes/sqlJsConnection';
import { openUserStorage } from '../../../src/storage/userStorage';
import { SyncWorker } from '../../../src/sync/SyncWorker';

export class ProcessKilledError extends Error {}

/** Real SQLite and a file store, both of which outlive the app's process. */
export class Phone {
  /** Content by path. */
  files = new Map();
  unreadablePaths = new Set();
  unexpectedErrors = [];
  /** The running process, or null. */
  app = null;

  constructor(sqlJsDatabase) {
    this.connection = createSqlJsConnection(sqlJsDatabase);
  }

  async launchApp() {
    const app = { remainingStorageCalls: Infinity };
    this.app = app;
    const device = {
      openDatabase: async () => this.bindToProcess(app, this.connection),
      files: this.bindToProcess(app, this.createFileStore()),
    };
    app.storage = await openUserStorage(device, 'user-1');
    app.worker = new SyncWorker(app.storage, (error) => this.unexpectedErrors.push(error));
    void app.worker.processQueue();
  }

  killApp() {
    this.app?.worker.stop();
    this.app = null;
    // SQLite rolls back an interrupted transaction; it rejects the statement if there is none.
    this.connection.execAsync('ROLLBACK').catch(() => undefined);
  }

  /** Returns a copy of `adapter` whose calls count towards a crash and fail after `app` is killed. */
  bindToProcess(app, adapter) {
    const bindMethod =
      (method) =>
      (...args) => {
        if (this.app === app && app.remainingStorageCalls-- === 0) this.killApp();
        return this.app === app ? method(...args) : Promise.reject(new ProcessKilledError());
      };
    return Object.fromEntries(
      Object.entries(adapter).map(([name, method]) => [name, bindMethod(method)]),
    );
  }

  createFileStore() {
    return {
      getUploadPart: async (path) => {
        if (this.unreadablePaths.has(path)) throw new Error(`Cannot read ${path}`);
        return this.files.get(path) ?? null;
      },
      deleteDirectory: async (directory) => {
        for (const path of this.files.keys())
          if (path.startsWith(`${directory}/`)) this.files.delete(path);
      },
    };
  }
}
