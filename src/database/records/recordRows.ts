import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, mapValues, omit } from 'es-toolkit';
import { isOneOf } from '@/database/conditions';
import type { Reader, Transaction } from '@/database/Database';
import {
  athletes,
  type Entity,
  exercises,
  groups,
  profiles,
  reps,
  repSamples,
  sessions,
  tags,
  targets,
} from '@/database/schema';
import type {
  Athlete,
  Exercise,
  Group,
  Profile,
  Rep,
  RepWithSamples,
  Session,
  SyncedRecord,
  Tag,
  Target,
  Timestamp,
} from '@/domain/entities';

export interface EntityRecords {
  athlete: Athlete;
  group: Group;
  tag: Tag;
  exercise: Exercise;
  target: Target;
  session: Session;
  rep: Rep;
  profile: Profile;
}

export const ENTITY_TABLES = {
  athlete: athletes,
  group: groups,
  tag: tags,
  exercise: exercises,
  target: targets,
  session: sessions,
  rep: reps,
  profile: profiles,
} satisfies { [E in Entity]: { $inferSelect: EntityRecords[E] } };

/** Keeps an insert into the widest table far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_INSERT = 200;

export async function readRecords<E extends Entity>(
  reader: Reader,
  entity: E,
  ids: string[],
): Promise<EntityRecords[E][]> {
  const table: (typeof ENTITY_TABLES)[Entity] = ENTITY_TABLES[entity];
  return (await reader.select().from(table).where(isOneOf(table.id, ids))) as EntityRecords[E][];
}

export async function readRepsWithSamples(
  reader: Reader,
  ids: string[],
): Promise<RepWithSamples[]> {
  return reader
    .select({
      ...getTableColumns(reps),
      samples: sql<Uint8Array>`coalesce(${repSamples.samples}, x'')`,
    })
    .from(reps)
    .innerJoin(repSamples, eq(repSamples.id, reps.id))
    .where(isOneOf(reps.id, ids));
}

/** Returns the stored `updatedAt` of each of `records` that has a row, by id. */
export async function readUpdateTimes(
  reader: Reader,
  entity: Entity,
  records: { id: string }[],
): Promise<Map<string, Timestamp>> {
  const table = ENTITY_TABLES[entity];
  const ids = records.map(({ id }) => id);
  const rows = await reader
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(isOneOf(table.id, ids));
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

async function upsertTableRows(
  transaction: Transaction,
  table: SQLiteTable & { id: SQLiteColumn },
  rows: SyncedRecord[],
): Promise<void> {
  const insertedValues = mapValues(
    omit(getTableColumns(table), ['id']),
    (column) => sql`excluded.${sql.identifier(column.name)}`,
  );
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await transaction
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set: insertedValues });
  }
}

/** Writes `records` unconditionally. A rep without a `samples` field keeps its stored samples. */
export async function upsertRows(
  transaction: Transaction,
  entity: Entity,
  records: SyncedRecord[],
): Promise<void> {
  const recordsWithSamples = records.filter((record) => 'samples' in record);
  await upsertTableRows(transaction, ENTITY_TABLES[entity], records);
  await upsertTableRows(transaction, repSamples, recordsWithSamples);
}

export async function deleteRows(
  transaction: Transaction,
  entity: Entity,
  ids: string[],
): Promise<void> {
  const table = ENTITY_TABLES[entity];
  await transaction.delete(table).where(isOneOf(table.id, ids));
  if (entity === 'rep') await transaction.delete(repSamples).where(isOneOf(repSamples.id, ids));
}
