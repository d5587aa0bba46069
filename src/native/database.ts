import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../types/device';

export async function openDatabase(fileName: string): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(fileName);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return connection;
}
