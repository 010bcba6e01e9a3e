import { once } from 'es-toolkit';
import type { SqlJsStatic } from 'sql.js';
import type { SqlConnection } from '@/interfaces/SqlConnection';
import { loadScript } from '@dev/browser/loadScript';
import { executeSqlJsQuery } from './executeSqlJsQuery';
import { IndexedDbFile } from './IndexedDbFile';

declare const initSqlJs: () => Promise<SqlJsStatic>;

const WRITE_PATTERN = /^(insert|update|delete|create|alter|drop)\b/i;

const loadSqlJs = once(async () => {
  await loadScript('/sql-wasm.js');
  return initSqlJs();
});

/** Opens a sql.js database that is saved to IndexedDB before each commit resolves. */
export async function openBrowserConnection(fileName: string): Promise<SqlConnection> {
  const file = new IndexedDbFile(fileName);
  const [sqlJs, bytes] = await Promise.all([loadSqlJs(), file.readBytes()]);
  const database = new sqlJs.Database(bytes);
  let hasUnsavedWrites = false;
  return {
    async executeQuery(sql, parameters) {
      const rows = executeSqlJsQuery(database, sql, parameters);
      hasUnsavedWrites ||= WRITE_PATTERN.test(sql);
      // `export` copies the whole file, so a transaction that only reads must not trigger it.
      if (sql === 'vacuum' || (sql === 'commit' && hasUnsavedWrites)) {
        await file.writeBytes(database.export());
        hasUnsavedWrites = false;
      }
      return rows;
    },
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}
