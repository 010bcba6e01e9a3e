import type { Database, Reader } from '@/database/Database';
import { CLOCK_OFFSET_MILLIS, readLocalValue } from '@/database/localValues';
import { RecordWriter } from '@/database/records/RecordWriter';
import type { Clock } from '@/interfaces/Clock';

export interface RepositoryDependencies {
  database: Database;
  clock: Pick<Clock, 'now'>;
  createId: () => string;
}

/** The base of the repositories whose records are synced. */
export abstract class Repository {
  constructor(protected readonly dependencies: RepositoryDependencies) {}

  protected get query(): Reader {
    return this.dependencies.database.query;
  }

  /** Runs `task` in one transaction. Inside it, read with `reader`: `this.query` deadlocks. */
  protected runWrite<T>(task: (writer: RecordWriter, reader: Reader) => Promise<T>): Promise<T> {
    const { database, clock, createId } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const offsetMillis = (await readLocalValue(transaction, CLOCK_OFFSET_MILLIS)) ?? 0;
      const nowMillis = clock.now() + offsetMillis;
      return task(new RecordWriter({ transaction, nowMillis, createId }), transaction);
    });
  }
}
