import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakeServer } from './FakeServer';
import { FaultyNetwork } from './FaultyNetwork';
import { Phone, ProcessKilledError } from './Phone';
import { selectDrafts } from '../../../src/storage/drafts';
import { selectUploads } from '../../../src/sync/uploads';

export const JOB_IDS = ['job-1', 'job-2', 'job-3'];

/** A phone, a network and a server, with a record of what the user expects of them. */
export class Simulation {
  server = new FakeServer(JOB_IDS);
  network = new FaultyNetwork(this.server);
  /** By id, the draft of each report as last submitted. */
  expectedReports = new Map();
  /** By id, the request body of each meeting as last saved. */
  expectedMeetings = new Map();
  /** Paths of files that a fault deleted, and not the app. */
  deletedPaths = new Set();
  idCount = 0;

  constructor(sqlJsDatabase) {
    this.phone = new Phone(sqlJsDatabase);
  }

  generateId(prefix) {
    return `${prefix}-${++this.idCount}`;
  }

  getDrafts() {
    return selectDrafts(this.phone.connection);
  }

  /** Returns the items of the Uploads screen. */
  getUploads() {
    return selectUploads(this.phone.connection);
  }

  /** Opens the app if needed and runs `action`, which a scheduled crash may interrupt. */
  async runInApp(action) {
    if (!this.phone.app) await this.phone.launchApp();
    const { storage, worker } = this.phone.app;
    try {
      await action(storage);
    } catch (error) {
      if (!(error instanceof ProcessKilledError)) throw error;
    }
    void worker.processQueue();
  }

  /** Jest's asynchronous version waits a real millisecond for each timer. */
  async advanceTime(durationMs) {
    let isElapsed = false;
    setTimeout(() => (isElapsed = true), durationMs);
    await flushPromises();
    while (!isElapsed) {
      jest.advanceTimersToNextTimer();
      await flushPromises();
    }
  }
}
