import type { Database } from '@/database/Database';
import { type LocalKey, readLocalValue, writeLocalValue } from '@/database/localValues';

export class LocalStateRepository {
  constructor(private readonly dependencies: { database: Database }) {}

  getValue<T>(key: LocalKey<T>): Promise<T | null> {
    return readLocalValue(this.dependencies.database.query, key);
  }

  /** A null `value` clears `key`. */
  setValue<T>(key: LocalKey<T>, value: NoInfer<T> | null): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      writeLocalValue(transaction, key, value),
    );
  }
}
