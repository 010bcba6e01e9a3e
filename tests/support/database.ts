import { randomUUID } from 'node:crypto';
import { createRepositories } from '@/database/createRepositories';
import { type Database, openDatabase } from '@/database/Database';
import { syncQueue } from '@/database/schema';
import type { Clock } from '@/interfaces/Clock';
import { createInMemorySqlFiles } from '@dev/sql/createInMemorySqlFiles';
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
