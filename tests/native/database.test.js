import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../src/native/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('enables write-ahead logging', async () => {
  openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn() });

  const connection = await openDatabase('user-1.db');

  expect(connection.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});
