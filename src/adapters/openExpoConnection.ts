import { noop } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/interfaces/SqlConnection';

const CONNECTION_PRAGMAS = [
  'pragma journal_mode = wal',
  // Flushes the log at every commit; with `normal`, a power loss can undo the last commits.
  'pragma synchronous = full',
  // On iOS a plain fsync leaves the data in the drive's volatile cache.
  'pragma fullfsync = on',
  // Overwrites deleted rows with zeros.
  'pragma secure_delete = on',
];

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  // A cached connection would be shared with a `Database` of the same file that is still closing.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  await database.execAsync(CONNECTION_PRAGMAS.join(';'));
  return {
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const cursor =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await cursor.getAllAsync();
      } finally {
        // Finalizing a failed statement fails too, which would replace the original error.
        await statement.finalizeAsync().catch(noop);
      }
    },
    close: () => database.closeAsync(),
  };
}
