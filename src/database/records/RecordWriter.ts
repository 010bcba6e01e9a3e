import { isEqual, isUndefined, omitBy } from 'es-toolkit';
import type { Transaction } from '@/database/Database';
import type { Entity } from '@/database/schema';
import { toTimestamp } from '@/domain/dates';
import type { SyncedRecord, Timestamp } from '@/domain/entities';
import { RecordDeletedError } from '@/domain/RecordDeletedError';
import { deleteRecords, excludeDeletedRecords } from './deleteRecords';
import { enqueueWrites } from './queueRows';
import { type EntityRecords, readRecords, readUpdateTimes, upsertRows } from './recordRows';

export type RecordFields<T> = Omit<T, keyof SyncedRecord>;
/** A caller that supplies `id` can repeat the write without creating a duplicate. */
export type NewRecord<T> = RecordFields<T> & { id?: string };
export type RecordChanges<T> = Partial<RecordFields<T>>;

interface Dependencies {
  transaction: Transaction;
  /** This tablet's time, corrected by the server clock offset. */
  nowMillis: number;
  createId: () => string;
}

/** Writes the local edits of one transaction, each with its `updatedAt` and its queue row. */
export class RecordWriter {
  constructor(private readonly dependencies: Dependencies) {}

  get now(): Timestamp {
    return toTimestamp(this.dependencies.nowMillis);
  }

  /** Creates or replaces records. Returns those stored: not deleted, nor of a deleted athlete. */
  saveRecords<E extends Entity>(
    entity: E,
    newRecords: NewRecord<EntityRecords[E]>[],
  ): Promise<EntityRecords[E][]> {
    return this.storeRecords(entity, newRecords, { isReassignment: false });
  }

  /** Like `saveRecords`, but throws `RecordDeletedError` instead of skipping the record. */
  async saveRecord<E extends Entity>(
    entity: E,
    newRecord: NewRecord<EntityRecords[E]>,
  ): Promise<EntityRecords[E]> {
    const [record] = await this.saveRecords(entity, [newRecord]);
    if (!record) throw new RecordDeletedError(entity);
    return record;
  }

  /** Applies `changes` to the stored row, so that a caller's stale copy cannot undo other fields. */
  async updateRecord<E extends Entity>(
    entity: E,
    id: string,
    changes: RecordChanges<EntityRecords[E]>,
  ): Promise<EntityRecords[E]> {
    const [storedRecord] = await readRecords(this.dependencies.transaction, entity, [id]);
    if (!storedRecord) throw new RecordDeletedError(entity);
    const changedRecord = { ...storedRecord, ...omitBy(changes, isUndefined), id };
    // A new `updatedAt` on unchanged content would override another tablet's real edit.
    if (isEqual(changedRecord, storedRecord)) return storedRecord;
    const isReassignment = 'athleteId' in changes;
    const [record] = await this.storeRecords(entity, [changedRecord], { isReassignment });
    if (!record) throw new RecordDeletedError(entity);
    return record;
  }

  async deleteRecord(entity: Entity, id: string): Promise<void> {
    const { transaction } = this.dependencies;
    await deleteRecords(transaction, { entity, ids: [id], deletedAt: this.now });
    await enqueueWrites(transaction, { entity, op: 'delete' }, [id]);
  }

  private async storeRecords<E extends Entity>(
    entity: E,
    newRecords: NewRecord<EntityRecords[E]>[],
    { isReassignment }: { isReassignment: boolean },
  ): Promise<EntityRecords[E][]> {
    const { transaction, createId } = this.dependencies;
    const candidates = newRecords.map((record) => ({ ...record, id: record.id ?? createId() }));
    const liveRecords = await excludeDeletedRecords<{ id: string }>(
      transaction,
      entity,
      candidates,
    );
    const updateTimes = await readUpdateTimes(transaction, entity, liveRecords);
    const records = liveRecords.map((record) => ({
      ...record,
      updatedAt: this.createUpdateTime(updateTimes.get(record.id)),
    }));
    const ids = records.map(({ id }) => id);
    await upsertRows(transaction, entity, records);
    await enqueueWrites(transaction, { entity, op: 'upsert', isReassignment }, ids);
    return records as EntityRecords[E][];
  }

  /** An edit must outrank the version that it replaces, even one stamped by a faster clock. */
  private createUpdateTime(previousUpdateTime: Timestamp | undefined): Timestamp {
    if (!previousUpdateTime) return this.now;
    return toTimestamp(Math.max(this.dependencies.nowMillis, Date.parse(previousUpdateTime) + 1));
  }
}
