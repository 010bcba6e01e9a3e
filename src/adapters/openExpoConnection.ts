import { noop } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/interfaces/SqlConnection';

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  // A cached connection would be shared with a `Database` of the same file that is still closing.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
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
