import { randomUUID } from 'node:crypto';
import { createRepositories, type Repositories } from '@/database/createRepositories';
import { type Database, openDatabase } from '@/database/Database';
import { syncQueue } from '@/database/schema';
import type { Rep, RepWithSamples } from '@/domain/entities';
import type { Clock } from '@/interfaces/Clock';
import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
import { buildRepWithSamples } from './factories';
import { ManualClock } from './ManualClock';

/** Opens an empty, migrated in-memory database. */
export async function openTestDatabase(clock: Pick<Clock, 'now'> = new ManualClock()) {
  const connection = await createInMemorySqlFiles()('test.db');
  const database = await openDatabase(connection);
  const repositories = createRepositories({ database, clock, createId: randomUUID });
  return { connection, database, repositories };
}

export async function listQueueRows(database: Database) {
  return database.query.select().from(syncQueue).orderBy(syncQueue.id);
}

/** Returns the queue as lines such as "upsert athlete amara". */
export async function describeQueue(database: Database) {
  const rows = await listQueueRows(database);
  return rows.map(({ op, entity, entityId }) => `${op} ${entity} ${entityId}`);
}

/** Stores one rep per item of `overridesList`, each with `sharedFields`. */
export async function createReps(
  repositories: Repositories,
  sharedFields: Partial<RepWithSamples>,
  overridesList: Partial<RepWithSamples>[],
) {
  const reps = overridesList.map((overrides) =>
    buildRepWithSamples({ ...sharedFields, ...overrides }),
  );
  return (await Promise.all(reps.map((rep) => repositories.reps.createRep(rep)))) as Rep[];
}

export function getIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}
