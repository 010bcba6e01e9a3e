import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { reps } from './schema';

/** The status is a literal, so that SQLite can match the partial index when it prepares a query. */
export const IS_VALID_REP = sql`${reps.status} = 'valid'`;

/** A table with one `value` column. It binds one parameter, whatever the length of `values`. */
export function createValueTable(values: readonly string[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}

/** Like drizzle's `inArray`, without SQLite's limit on the parameter count. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from ${createValueTable(values)})`;
}
