import { and, eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { isOneOf } from '@/database/conditions';
import type { Reader, Transaction } from '@/database/Database';
import { type Entity, reps, syncQueue, tombstones } from '@/database/schema';
import type { Timestamp } from '@/domain/entities';
import { enqueueWrites, isQueueRowOf } from './queueRows';
import { deleteRows, ENTITY_TABLES, ROWS_PER_INSERT } from './recordRows';

interface Deletion {
  entity: Entity;
  ids: string[];
  deletedAt: Timestamp;
}

const ATHLETE_CHILD_ENTITIES = ['rep', 'profile', 'target'] as const;

async function readDeletedIds(reader: Reader, entity: Entity, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await reader
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(and(eq(tombstones.entity, entity), isOneOf(tombstones.id, ids)));
  return new Set(rows.map(({ id }) => id));
}

/** Returns the `records` that have no tombstone and whose athlete, if any, has none. */
export async function excludeDeletedRecords<T extends { id: string; athleteId?: string }>(
  reader: Reader,
  entity: Entity,
  records: T[],
): Promise<T[]> {
  const ids = records.map(({ id }) => id);
  const athleteIds = records.flatMap(({ athleteId }) => athleteId ?? []);
  const deletedIds = await readDeletedIds(reader, entity, ids);
  const deletedAthleteIds = await readDeletedIds(reader, 'athlete', athleteIds);
  return records.filter(
    ({ id, athleteId }) => !deletedIds.has(id) && !(athleteId && deletedAthleteIds.has(athleteId)),
  );
}

/** Removes the records' rows and queue rows, and leaves no tombstone. */
export async function purgeRecords(
  transaction: Transaction,
  entity: Entity,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await deleteRows(transaction, entity, ids);
  await transaction.delete(syncQueue).where(isQueueRowOf(entity, ids));
}

/**
 * Children get no tombstone of their own. The athlete's tombstone already blocks them, and a rep
 * that another tablet moved to another athlete first must return with the next pull.
 */
async function cascadeAthleteDeletion(
  transaction: Transaction,
  { ids: athleteIds, deletedAt }: Deletion,
): Promise<void> {
  // The server still has these reps under their former athletes, so its cascade would miss them.
  const reassignedReps = await transaction
    .selectDistinct({ id: reps.id })
    .from(reps)
    .innerJoin(syncQueue, and(eq(syncQueue.entity, 'rep'), eq(syncQueue.entityId, reps.id)))
    .where(and(isOneOf(reps.athleteId, athleteIds), eq(syncQueue.isReassignment, true)));
  const reassignedIds = reassignedReps.map(({ id }) => id);
  await deleteRecords(transaction, { entity: 'rep', ids: reassignedIds, deletedAt });
  await enqueueWrites(transaction, { entity: 'rep', op: 'delete' }, reassignedIds);

  for (const entity of ATHLETE_CHILD_ENTITIES) {
    const table = ENTITY_TABLES[entity];
    const children = await transaction
      .select({ id: table.id })
      .from(table)
      .where(isOneOf(table.athleteId, athleteIds));
    const childIds = children.map(({ id }) => id);
    await purgeRecords(transaction, entity, childIds);
  }
}

/** Replaces records with tombstones, without queueing them. An athlete's delete cascades. */
export async function deleteRecords(transaction: Transaction, deletion: Deletion): Promise<void> {
  const { entity, deletedAt } = deletion;
  for (const ids of chunk(deletion.ids, ROWS_PER_INSERT)) {
    await purgeRecords(transaction, entity, ids);
    await transaction
      .insert(tombstones)
      .values(ids.map((id) => ({ entity, id, deletedAt })))
      .onConflictDoNothing();
    if (entity === 'athlete') await cascadeAthleteDeletion(transaction, { ...deletion, ids });
  }
}
