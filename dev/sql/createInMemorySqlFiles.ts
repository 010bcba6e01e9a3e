import { attempt } from 'es-toolkit';
import initSqlJs, { type Database } from 'sql.js';
import type { OpenSqlConnection } from '@/interfaces/SqlConnection';
import { executeSqlJsQuery } from './executeSqlJsQuery';

/**
 * Returns an `OpenSqlConnection` for Node whose files survive `close`. Opening a file that is still
 * open simulates a crash: the earlier connection fails from then on, and its transaction is lost.
 */
export function createInMemorySqlFiles(): OpenSqlConnection {
  const closedFiles = new Map<string, Uint8Array>();
  const openDatabases = new Map<string, Database>();

  function closeFile(fileName: string): void {
    const database = openDatabases.get(fileName);
    if (!database) return;
    // `export` refuses an open transaction, and `rollback` throws if there is none.
    attempt(() => database.run('rollback'));
    closedFiles.set(fileName, database.export());
    openDatabases.delete(fileName);
    database.close();
  }

  return async (fileName) => {
    const sqlJs = await initSqlJs();
    closeFile(fileName);
    const database = new sqlJs.Database(closedFiles.get(fileName));
    openDatabases.set(fileName, database);
    const isOpen = (): boolean => openDatabases.get(fileName) === database;
    return {
      executeQuery: (sql, parameters) =>
        new Promise((resolve) => {
          if (!isOpen()) throw new Error(`The connection to ${fileName} is closed.`);
          resolve(executeSqlJsQuery(database, sql, parameters));
        }),
      close() {
        if (isOpen()) closeFile(fileName);
        return Promise.resolve();
      },
    };
  };
}
