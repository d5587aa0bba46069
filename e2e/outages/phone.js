/** The app's real sync worker, queue and SQLite, without its screens. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { setApiToken } from '../../src/services/apiClient';
import { fetchAssignments } from '../../src/services/assignments';
import { selectQueueRows } from '../../src/storage/queue';
import { openUserStorage } from '../../src/storage/userStorage';
import { SyncWorker } from '../../src/sync/SyncWorker';
import { enqueueReport } from '../../src/sync/reportQueue';
import { EMPTY_DRAFT_CONTENT } from '../../src/utils/reportContent';
import { ACCOUNTS, createApiClient, createJob } from '../support/api';
import { PHOTO_PATHS } from '../support/reportEditor';

function buildDraft(assignment) {
  const buildFile = (kind, path) => ({ id: randomUUID(), kind, path, caption: '' });
  const fillTemplate = ({ items }, value) =>
    Object.fromEntries(items.map(({ key }) => [key, value]));
  return {
    reportId: randomUUID(),
    assignment,
    state: 'editing',
    startedAt: new Date().toISOString(),
    content: {
      ...EMPTY_DRAFT_CONTENT,
      parameters: fillTemplate(assignment.parameterTemplate, '8'),
      checklist: fillTemplate(assignment.checklistTemplate, { result: 'ok', comment: '' }),
      runningHours: String(assignment.equipment.runningHours + 1),
      attachments: PHOTO_PATHS.map((path) => buildFile('photo', path)),
      signature: buildFile('signature', 'assets/icon.png'),
    },
  };
}

/** Returns a phone with a queued three-photo report for the demo customer. */
export async function createPhone() {
  const job = await createJob('VS11-30877');
  const engineer = await createApiClient(ACCOUNTS.engineer);
  setApiToken(engineer.token);

  const { Database } = await initSqlJs();
  const files = {
    getUploadPart: async (path) => new Blob([readFileSync(path)]),
    deleteDirectory: async () => undefined,
  };
  const storage = await openUserStorage(
    { openDatabase: async () => createSqlJsConnection(new Database()), files },
    engineer.user.id,
  );
  const draft = buildDraft((await fetchAssignments()).find(({ id }) => id === job.id));
  await enqueueReport(storage, draft);

  return {
    job,
    worker: new SyncWorker(storage, console.error),
    getQueueRows: () => storage.database.runTask(selectQueueRows),
    fetchReport: () => engineer.getJson(`/reports/${draft.reportId}`),
  };
}
