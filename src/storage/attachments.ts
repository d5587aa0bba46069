import { randomUUID } from 'expo-crypto';

import { getMediaDirectory, type UserStorage } from './userStorage';
import type { AttachmentKind } from '../types/api';
import type { PickedFile } from '../types/device';
import type { LocalAttachment } from '../types/draft';

/** Copies `file` out of the cache directory, which the system may clear at any time. */
export async function storeAttachment(
  storage: UserStorage,
  subjectId: string,
  kind: AttachmentKind,
  file: PickedFile,
): Promise<LocalAttachment> {
  const id = randomUUID();
  const path = `${getMediaDirectory(storage, subjectId)}/${id}.${file.mime.split('/')[1]}`;
  await storage.files.saveFile(file.uri, path);
  return {
    id,
    kind,
    path,
    mime: file.mime,
    caption: file.name?.replace(/\.\w+$/, '').slice(0, 200) ?? '',
  };
}
