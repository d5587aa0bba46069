import { getMediaDirectory, type UserStorage } from './userStorage';
import type { SqlConnection } from '../types/device';
import type { FormDraft } from '../types/draft';

export const NEW_MEETING_DRAFT_KEY = 'meeting';

export async function deleteFormDraftRow(connection: SqlConnection, key: string): Promise<void> {
  await connection.runAsync('DELETE FROM form_drafts WHERE key = ?', [key]);
}

/** One user's unsent form input. A copy in memory lets a form restore it on its first render. */
export class FormDraftStore {
  private constructor(
    private readonly storage: UserStorage,
    private readonly draftsByKey: Map<string, FormDraft<unknown>>,
  ) {}

  static async loadDrafts(storage: UserStorage): Promise<FormDraftStore> {
    const rows = await storage.database.runTask((connection) =>
      connection.getAllAsync<{ key: string; draft: string }>(
        'SELECT key, draft FROM form_drafts',
        [],
      ),
    );
    return new FormDraftStore(
      storage,
      new Map(rows.map((row) => [row.key, JSON.parse(row.draft)])),
    );
  }

  getDraft<Values>(key: string): FormDraft<Values> | undefined {
    return this.draftsByKey.get(key) as FormDraft<Values> | undefined;
  }

  async saveDraft(key: string, draft: FormDraft<unknown>): Promise<void> {
    this.draftsByKey.set(key, draft);
    await this.storage.database.runTask((connection) =>
      connection.runAsync('REPLACE INTO form_drafts VALUES (?, ?)', [key, JSON.stringify(draft)]),
    );
  }

  /** Deletes the draft under `key`, if any, with its photos. */
  async deleteDraft(key: string): Promise<void> {
    const draft = this.draftsByKey.get(key);
    if (!draft) return;
    this.draftsByKey.delete(key);
    await this.storage.database.runTask((connection) => deleteFormDraftRow(connection, key));
    await this.storage.files.deleteDirectory(getMediaDirectory(this.storage, draft.id));
  }

  async deleteAllDrafts(): Promise<void> {
    await Promise.all([...this.draftsByKey.keys()].map((key) => this.deleteDraft(key)));
  }
}
