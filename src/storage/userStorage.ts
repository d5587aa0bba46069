import { LocalDatabase, migrateDatabase } from './database';
import type { DeviceAdapters, FileStore } from '../types/device';

/** One user's database file and media directory. No other account on the phone opens them. */
export type UserStorage = { userId: string; database: LocalDatabase; files: FileStore };

export async function openUserStorage(
  device: Pick<DeviceAdapters, 'openDatabase' | 'files'>,
  userId: string,
): Promise<UserStorage> {
  const database = new LocalDatabase(await device.openDatabase(`${userId}.db`));
  await migrateDatabase(database);
  return { userId, database, files: device.files };
}

export function getMediaDirectory(storage: UserStorage, subjectId: string): string {
  return `${storage.userId}/${subjectId}`;
}
