import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../src/native/database';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));

test('enables write-ahead logging', async () => {
  const connection = await openDatabase('user-1.db');

  expect(connection.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('opening a file again reuses its connection', async () => {
  const connection = await openDatabase('user-2.db');

  expect(await openDatabase('user-2.db')).toBe(connection);
});

test('each file has its own connection', async () => {
  const connection = await openDatabase('user-3.db');

  expect(await openDatabase('user-4.db')).not.toBe(connection);
});

test('a file that failed to open can be opened later', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('Could not open database'));
  await expect(openDatabase('user-5.db')).rejects.toThrow('Could not open database');

  await expect(openDatabase('user-5.db')).resolves.toHaveProperty('execAsync');
});
