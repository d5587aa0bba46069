import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/types/device';

/** Adapts a sql.js database. `onCommit` runs after each write that leaves no transaction open. */
export function createSqlJsConnection(
  database: Database,
  onCommit?: () => Promise<void>,
): SqlConnection {
  let isInTransaction = false;

  const executeWrite = async (sql: string, parameters?: SqlValue[]): Promise<void> => {
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
    database.run(sql, parameters);
    if (!isInTransaction) await onCommit?.();
  };

  return {
    execAsync: executeWrite,
    runAsync: executeWrite,
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
