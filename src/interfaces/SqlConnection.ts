export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Executes one statement and returns its rows as arrays in column order. */
  executeQuery: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
}

/** Opens the database file `fileName`, creating it if it does not exist. */
export type OpenSqlConnection = (fileName: string) => Promise<SqlConnection>;
