import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../types/device';

// Opening a file twice, as a second sign-in does, gives two objects with one native connection.
// On Android, garbage collection of the first object closes the connection of the second.
const connectionsByFileName = new Map<string, SqlConnection>();

export async function openDatabase(fileName: string): Promise<SqlConnection> {
  const connection = connectionsByFileName.get(fileName) ?? (await openDatabaseAsync(fileName));
  connectionsByFileName.set(fileName, connection);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return connection;
}
