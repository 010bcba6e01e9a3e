import type { Database } from 'sql.js';
import type { SqlValue } from '@/interfaces/SqlConnection';

export function executeSqlJsQuery(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): SqlValue[][] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get());
    return rows;
  } finally {
    statement.free();
  }
}
