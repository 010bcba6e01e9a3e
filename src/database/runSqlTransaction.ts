import { noop } from 'es-toolkit';
import type { SqlConnection } from '@/interfaces/SqlConnection';

/** Commits the statements that `task` executes on `connection`, or none if `task` rejects. */
export async function runSqlTransaction<T>(
  connection: SqlConnection,
  task: () => Promise<T>,
): Promise<T> {
  await connection.executeQuery('begin immediate', []);
  try {
    const result = await task();
    await connection.executeQuery('commit', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the second error would hide the cause.
    await connection.executeQuery('rollback', []).catch(noop);
    throw error;
  }
}
