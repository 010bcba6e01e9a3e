import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSerialQueue } from '@/domain/createSerialQueue';
import type { Unsubscribe } from '@/interfaces/Observable';
import type { SqlConnection, SqlValue } from '@/interfaces/SqlConnection';
import { applyMigrations } from './applyMigrations';
import migrations from './migrations/bundle.json';
import { runSqlTransaction } from './runSqlTransaction';
import { ALL_TABLES, type TableName } from './schema';

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct'>;
export type Transaction = Reader & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'>;
type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

const CONNECTION_PRAGMAS = [
  // A rep's samples leave part of one page unused. The size is fixed once the log is enabled.
  'pragma page_size = 2048',
  'pragma journal_mode = wal',
  // Flushes the log at every commit; with `normal`, a power loss can undo the last commits.
  'pragma synchronous = full',
  // On iOS a plain fsync leaves the data in the drive's volatile cache.
  'pragma fullfsync = on',
  // Overwrites deleted rows with zeros.
  'pragma secure_delete = on',
];

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

function createQueryBuilder(executeQuery: SqlConnection['executeQuery']): Transaction {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await executeQuery(sql, parameters);
    // For `get`, drizzle expects the first row, or undefined, in place of the row list.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** One coach's SQLite file. A mutex keeps reads out of another caller's open transaction. */
export class Database {
  private readonly runExclusive = createSerialQueue();
  private readonly listeners = new Set<ChangeListener>();

  /** Reads committed data. */
  readonly query: Reader = createQueryBuilder((sql, parameters) =>
    this.runExclusive(() => this.connection.executeQuery(sql, parameters)),
  );

  constructor(private readonly connection: SqlConnection) {}

  /** `task` must use only `transaction`: awaiting `query` or a repository inside it deadlocks. */
  async runTransaction<T>(task: (transaction: Transaction) => Promise<T>): Promise<T> {
    const changedTables = new Set<TableName>();
    const transaction = createQueryBuilder((sql, parameters) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) changedTables.add(tableName as TableName);
      return this.connection.executeQuery(sql, parameters);
    });
    const result = await this.runExclusive(() =>
      runSqlTransaction(this.connection, () => task(transaction)),
    );
    if (changedTables.size > 0) for (const listener of [...this.listeners]) listener(changedTables);
    return result;
  }

  /** Calls `listener` after each commit, with the tables that the transaction wrote to. */
  subscribe(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Empties every table and rewrites the file, so that no free page keeps deleted content. */
  async eraseData(): Promise<void> {
    await this.runTransaction(async (transaction) => {
      for (const table of ALL_TABLES) await transaction.delete(table);
    });
    await this.runExclusive(() => this.connection.executeQuery('vacuum', []));
    await this.truncateLog();
  }

  /** Empties the write-ahead log, whose old frames still hold the content of deleted rows. */
  async truncateLog(): Promise<void> {
    await this.runExclusive(() =>
      this.connection.executeQuery('pragma wal_checkpoint(truncate)', []),
    );
  }

  /** Closes the file after the statements and transactions that are already waiting. */
  close(): Promise<void> {
    this.listeners.clear();
    return this.runExclusive(() => this.connection.close());
  }
}

/** Migrates the file to the current schema. On failure it closes `connection` and rejects. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.executeQuery(pragma, []);
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new Database(connection);
}
