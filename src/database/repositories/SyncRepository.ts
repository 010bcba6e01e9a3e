import { and, eq, lte } from 'drizzle-orm';
import { zip } from 'es-toolkit';
import { z } from 'zod';
import type { Database, Transaction } from '@/database/Database';
import {
  CLOCK_OFFSET_MILLIS,
  type LocalKey,
  readLocalValue,
  writeLocalValue,
} from '@/database/localValues';
import { enqueueWrites, isQueueRowOf } from '@/database/records/queueRows';
import { ENTITY_TABLES } from '@/database/records/recordRows';
import { syncQueue, tombstones } from '@/database/schema';
import type { Timestamp } from '@/domain/entities';
import { applyChanges, type Change, ENTITIES } from './syncChanges';
import type { PushBatch } from './SyncQueueRepository';

const checkpointSchema = z.object({
  /** The server's data epoch that the local records belong to. */
  dataEpoch: z.int(),
  cursor: z.int(),
  isFirstDownloadComplete: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

const CHECKPOINT: LocalKey<Checkpoint> = { name: 'syncCheckpoint', schema: checkpointSchema };
const LAST_SYNCED_AT: LocalKey<Timestamp> = { name: 'lastSyncedAt', schema: z.string() };

export interface ServerClockReading {
  serverTime: Timestamp;
  /** `serverTime` minus this device's clock when the response arrived. */
  offsetMillis: number;
}

interface ItemResult {
  outcome: 'applied' | 'superseded' | 'deleted' | 'rejected';
  detail: string | null;
}

/** Stores the server's responses, each in one transaction. */
export class SyncRepository {
  constructor(private readonly dependencies: { database: Database }) {}

  /** Returns the stored checkpoint. A new database gets one at the start of `dataEpoch`. */
  ensureCheckpoint(dataEpoch: number): Promise<Checkpoint> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      const storedCheckpoint = await readLocalValue(transaction, CHECKPOINT);
      if (storedCheckpoint) return storedCheckpoint;
      const checkpoint = { dataEpoch, cursor: 0, isFirstDownloadComplete: false };
      await writeLocalValue(transaction, CHECKPOINT, checkpoint);
      return checkpoint;
    });
  }

  getLastSyncedAt(): Promise<Timestamp | null> {
    return readLocalValue(this.dependencies.database.query, LAST_SYNCED_AT);
  }

  /** `results` has one entry for each of `batch.changes`, in order. */
  storePushResults(
    batch: PushBatch,
    results: ItemResult[],
    clockReading: ServerClockReading,
  ): Promise<void> {
    return this.storeResponse(clockReading, async (transaction) => {
      const deletions: Change[] = [];
      for (const [{ entity, entityId }, { outcome, detail }] of zip(batch.changes, results)) {
        const wasSent = and(isQueueRowOf(entity, [entityId]), lte(syncQueue.id, batch.lastQueueId));
        if (outcome === 'deleted') {
          deletions.push({ entity, entityId, op: 'delete', payload: null });
        } else if (outcome === 'rejected') {
          const rejectionReason = detail ?? '';
          await transaction.update(syncQueue).set({ rejectionReason }).where(wasSent);
        } else {
          await transaction.delete(syncQueue).where(wasSent);
        }
      }
      await applyChanges(transaction, deletions, clockReading.serverTime);
    });
  }

  async storePage(
    changes: Change[],
    checkpoint: Checkpoint,
    clockReading: ServerClockReading,
  ): Promise<void> {
    await this.storeResponse(clockReading, async (transaction) => {
      await applyChanges(transaction, changes, clockReading.serverTime);
      await writeLocalValue(transaction, CHECKPOINT, checkpoint);
    });
    if (changes.some(({ entity, op }) => entity === 'athlete' && op === 'delete')) {
      await this.dependencies.database.truncateLog();
    }
  }

  async hasRecords(): Promise<boolean> {
    const { query } = this.dependencies.database;
    for (const table of Object.values(ENTITY_TABLES)) {
      const rows = await query.select({ id: table.id }).from(table).limit(1);
      if (rows.length > 0) return true;
    }
    return false;
  }

  /**
   * Stores `checkpoint` and queues every record. Tombstones are queued too, so that another
   * device's older copy cannot restore a deleted record.
   */
  requeueAllRecords(checkpoint: Checkpoint): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      await transaction.delete(syncQueue);
      // A target's id is derived, so its tombstone would block a restored athlete's target for good.
      await transaction.delete(tombstones).where(eq(tombstones.entity, 'target'));
      for (const entity of ENTITIES) {
        const table = ENTITY_TABLES[entity];
        const rows = await transaction.select({ id: table.id }).from(table);
        const ids = rows.map(({ id }) => id);
        await enqueueWrites(transaction, { entity, op: 'upsert' }, ids);
      }
      for (const { entity, id } of await transaction.select().from(tombstones)) {
        await enqueueWrites(transaction, { entity, op: 'delete' }, [id]);
      }
      await writeLocalValue(transaction, CHECKPOINT, checkpoint);
    });
  }

  private storeResponse(
    { serverTime, offsetMillis }: ServerClockReading,
    store: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      await store(transaction);
      await writeLocalValue(transaction, CLOCK_OFFSET_MILLIS, offsetMillis);
      await writeLocalValue(transaction, LAST_SYNCED_AT, serverTime);
    });
  }
}
