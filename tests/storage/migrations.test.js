import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { LocalDatabase, migrateDatabase } from '../../src/storage/database';
import { MIGRATIONS } from '../../src/storage/migrations';

async function createVersionOneDatabase() {
  const { Database } = await initSqlJs();
  const connection = createSqlJsConnection(new Database());
  await connection.execAsync(`${MIGRATIONS[0]} PRAGMA user_version = 1;`);
  return connection;
}

test('upgrading version 1 adds the form drafts table', async () => {
  const connection = await createVersionOneDatabase();

  await migrateDatabase(new LocalDatabase(connection));

  expect(await connection.getAllAsync('SELECT key, draft FROM form_drafts', [])).toEqual([]);
});

test('upgrading version 1 keeps queued work', async () => {
  const connection = await createVersionOneDatabase();
  await connection.execAsync(
    "INSERT INTO sync_queue (subject_id, operation) VALUES ('meeting-1', '{}')",
  );

  await migrateDatabase(new LocalDatabase(connection));

  expect(await connection.getAllAsync('SELECT subject_id FROM sync_queue', [])).toEqual([
    { subject_id: 'meeting-1' },
  ]);
});
