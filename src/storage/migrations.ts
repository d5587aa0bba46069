/** Entry N upgrades `user_version` N to N + 1. Append only: released entries never change. */
export const MIGRATIONS = [
  `
  CREATE TABLE drafts (
    job_id TEXT PRIMARY KEY,
    report_id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL,
    started_at TEXT NOT NULL,
    submitted_at TEXT,
    assignment TEXT NOT NULL,
    content TEXT NOT NULL
  );
  CREATE TABLE sync_queue (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    subject_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'queued',
    attempt_count INTEGER NOT NULL DEFAULT 0,
    retry_at_ms INTEGER NOT NULL DEFAULT 0,
    error TEXT
  );
  CREATE TABLE query_cache (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
  'CREATE TABLE form_drafts (key TEXT PRIMARY KEY, draft TEXT NOT NULL);',
];
