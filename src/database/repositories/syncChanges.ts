import { chunk, groupBy } from 'es-toolkit';
import { isOneOf } from '@/database/conditions';
import type { Reader, Transaction } from '@/database/Database';
import { deleteRecords } from '@/database/records/deleteRecords';
import { mergeRecords } from '@/database/records/mergeRecords';
import { enqueueWrites } from '@/database/records/queueRows';
import {
  ENTITY_TABLES,
  type EntityRecords,
  readRecords,
  readRepsWithSamples,
} from '@/database/records/recordRows';
import { type Entity, reps } from '@/database/schema';
import type { Rep, RepWithSamples, Timestamp } from '@/domain/entities';

export const ENTITIES = Object.keys(ENTITY_TABLES) as Entity[];

/** Building a statement blocks the JavaScript thread, for longer with each row. */
const ROWS_PER_STATEMENT = 10;

type Payloads = EntityRecords & { rep: RepWithSamples };

export interface RecordKey {
  entity: Entity;
  entityId: string;
}

/** One record's content or its deletion. */
export type Change =
  | { [E in Entity]: { entity: E; entityId: string; op: 'upsert'; payload: Payloads[E] } }[Entity]
  | (RecordKey & { op: 'delete'; payload: null });

/** Returns the change that a queue row uploads, or null if its record has just been deleted. */
export async function readChange(
  reader: Reader,
  { entity, entityId, op }: RecordKey & Pick<Change, 'op'>,
): Promise<Change | null> {
  if (op === 'delete') return { entity, entityId, op, payload: null };
  const [payload] =
    entity === 'rep'
      ? await readRepsWithSamples(reader, [entityId])
      : await readRecords(reader, entity, [entityId]);
  return payload ? ({ entity, entityId, op, payload } as Change) : null;
}

/**
 * A queued edit that outranks a pulled move puts the rep back under its former athlete. Marking it
 * as a reassignment makes that athlete's deletion reach the server's copy of the rep.
 */
async function markRevertedMoves(transaction: Transaction, pulledReps: Rep[]): Promise<void> {
  if (pulledReps.length === 0) return;
  const pulledAthleteIds = new Map(pulledReps.map(({ id, athleteId }) => [id, athleteId]));
  const localReps = await transaction
    .select({ id: reps.id, athleteId: reps.athleteId })
    .from(reps)
    .where(isOneOf(reps.id, [...pulledAthleteIds.keys()]));
  const ids = localReps
    .filter(({ id, athleteId }) => athleteId !== pulledAthleteIds.get(id))
    .map(({ id }) => id);
  await enqueueWrites(transaction, { entity: 'rep', op: 'upsert', isReassignment: true }, ids);
}

/** Stores the server's `changes` without queueing them. */
export async function applyChanges(
  transaction: Transaction,
  changes: Change[],
  serverTime: Timestamp,
): Promise<void> {
  const changesByEntity = groupBy(changes, ({ entity }) => entity);
  const batches = (Object.entries(changesByEntity) as [Entity, Change[]][]).flatMap(
    ([entity, entityChanges]) =>
      chunk(entityChanges, ROWS_PER_STATEMENT).map((batch) => ({ entity, batch })),
  );
  for (const { entity, batch } of batches) {
    const records = batch.flatMap(({ payload }) => payload ?? []);
    if (records.length > 0) await mergeRecords(transaction, entity, records);
    const pulledReps = records.filter((record) => 'samples' in record);
    await markRevertedMoves(transaction, pulledReps);
  }
  // Deletions come last, so that an athlete's cascade spares the reps that were moved away.
  for (const { entity, batch } of batches) {
    const ids = batch.filter(({ op }) => op === 'delete').map(({ entityId }) => entityId);
    await deleteRecords(transaction, { entity, ids, deletedAt: serverTime });
  }
}
