import type { SqlConnection } from '../types/device';
import type { Draft } from '../types/draft';

type DraftRow = Omit<Draft, 'assignment' | 'content'> & { assignment: string; content: string };

export async function selectDrafts(connection: SqlConnection): Promise<Draft[]> {
  const rows = await connection.getAllAsync<DraftRow>(
    `SELECT report_id AS reportId, state, started_at AS startedAt, submitted_at AS submittedAt,
            assignment, content
     FROM drafts ORDER BY submitted_at, started_at`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    assignment: JSON.parse(row.assignment),
    content: JSON.parse(row.content),
  }));
}

export async function hasDraft(connection: SqlConnection, reportId: string): Promise<boolean> {
  const rows = await connection.getAllAsync('SELECT 1 FROM drafts WHERE report_id = ?', [reportId]);
  return rows.length > 0;
}

export async function insertDraft(connection: SqlConnection, draft: Draft): Promise<void> {
  await connection.runAsync(
    `INSERT INTO drafts (job_id, report_id, state, started_at, assignment, content)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      draft.assignment.id,
      draft.reportId,
      draft.state,
      draft.startedAt,
      JSON.stringify(draft.assignment),
      JSON.stringify(draft.content),
    ],
  );
}

export async function updateDraft(connection: SqlConnection, draft: Draft): Promise<void> {
  await connection.runAsync(
    'UPDATE drafts SET state = ?, submitted_at = ?, content = ? WHERE report_id = ?',
    [draft.state, draft.submittedAt, JSON.stringify(draft.content), draft.reportId],
  );
}

export async function deleteDraft(connection: SqlConnection, reportId: string): Promise<void> {
  await connection.runAsync('DELETE FROM drafts WHERE report_id = ?', [reportId]);
}
