import { and, countDistinct, eq, isNotNull, isNull, lte, max, notInArray, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { isOneOf } from '@/database/conditions';
import type { Database } from '@/database/Database';
import { type EntityRecords, readRecords } from '@/database/records/recordRows';
import { type Entity, reps, syncQueue } from '@/database/schema';
import { type Change, readChange, type RecordKey } from './syncChanges';

const MAX_BATCH_CHANGE_COUNT = 200;
const MAX_LISTED_REJECTION_COUNT = 50;
const BASE64_EXPANSION = 4 / 3;
const IS_PENDING = isNull(syncQueue.rejectionReason);
const IS_REJECTED = isNotNull(syncQueue.rejectionReason);

export interface PushBatch {
  changes: Change[];
  /** `changes` include their records' writes up to this queue id. Later writes stay queued. */
  lastQueueId: number;
}

export interface QueueCounts {
  pendingCount: number;
  rejectedCount: number;
}

export interface Rejection extends RecordKey {
  /** The server's `detail`. */
  reason: string;
  /** Null for a rejected deletion. */
  record: EntityRecords[Entity] | null;
}

function estimateJsonBytes(change: Change): number {
  if (change.op === 'delete' || change.entity !== 'rep') return JSON.stringify(change).length;
  const { samples, ...payload } = change.payload;
  return JSON.stringify({ ...change, payload }).length + samples.length * BASE64_EXPANSION;
}

/** The local writes that the server has not accepted yet. */
export class SyncQueueRepository {
  constructor(private readonly dependencies: { database: Database }) {}

  /** Returns the oldest pending records: at least one, and otherwise at most `maxBytes` of JSON. */
  async readBatch(maxBytes: number): Promise<PushBatch> {
    const { query } = this.dependencies.database;
    const { entity, entityId, op } = syncQueue;
    const rows = await query
      .select({ entity, entityId, op })
      .from(syncQueue)
      .where(IS_PENDING)
      .orderBy(syncQueue.id)
      .limit(MAX_BATCH_CHANGE_COUNT);
    // Read before the records, so that it covers no write that they lack.
    const [lastRow] = await query.select({ id: max(syncQueue.id) }).from(syncQueue);
    const changes: Change[] = [];
    let byteCount = 0;
    for (const row of uniqBy(rows, (candidate) => candidate.entityId)) {
      const change = await readChange(query, row);
      if (change === null) continue;
      byteCount += estimateJsonBytes(change);
      if (byteCount > maxBytes && changes.length > 0) break;
      changes.push(change);
    }
    return { changes, lastQueueId: lastRow?.id ?? 0 };
  }

  /** Counts distinct records. A session does not count while one of its reps is pending. */
  async countRecords(): Promise<QueueCounts> {
    const { query } = this.dependencies.database;
    const selection = { recordCount: countDistinct(syncQueue.entityId) };
    const sessionIdsOfPendingReps = query
      .select({ sessionId: reps.sessionId })
      .from(syncQueue)
      .innerJoin(reps, eq(reps.id, syncQueue.entityId))
      .where(and(eq(syncQueue.entity, 'rep'), IS_PENDING));
    const [pending] = await query
      .select(selection)
      .from(syncQueue)
      .where(and(IS_PENDING, notInArray(syncQueue.entityId, sessionIdsOfPendingReps)));
    const [rejected] = await query.select(selection).from(syncQueue).where(IS_REJECTED);
    return { pendingCount: pending?.recordCount ?? 0, rejectedCount: rejected?.recordCount ?? 0 };
  }

  async listRejections(): Promise<Rejection[]> {
    const { query } = this.dependencies.database;
    const rows = await query
      .select()
      .from(syncQueue)
      .where(IS_REJECTED)
      .groupBy(syncQueue.entity, syncQueue.entityId)
      .orderBy(syncQueue.id)
      .limit(MAX_LISTED_REJECTION_COUNT);
    return Promise.all(
      rows.map(async ({ entity, entityId, rejectionReason }) => {
        const [record = null] = await readRecords(query, entity, [entityId]);
        return { entity, entityId, reason: rejectionReason ?? '', record };
      }),
    );
  }

  /** Makes every rejected record pending again. */
  async clearRejections(): Promise<void> {
    await this.dependencies.database.runTransaction((transaction) =>
      transaction.update(syncQueue).set({ rejectionReason: null }).where(IS_REJECTED),
    );
  }

  async incrementAttempts({ changes, lastQueueId }: PushBatch): Promise<void> {
    const ids = changes.map(({ entityId }) => entityId);
    await this.dependencies.database.runTransaction((transaction) =>
      transaction
        .update(syncQueue)
        .set({ attempts: sql`${syncQueue.attempts} + 1` })
        .where(and(isOneOf(syncQueue.entityId, ids), lte(syncQueue.id, lastQueueId))),
    );
  }
}
