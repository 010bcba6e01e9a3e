import { and, eq, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { isOneOf } from '@/database/conditions';
import type { Transaction } from '@/database/Database';
import { type Entity, syncQueue } from '@/database/schema';
import { ROWS_PER_INSERT } from './recordRows';

type QueuedWrite = Pick<typeof syncQueue.$inferInsert, 'entity' | 'op' | 'isReassignment'>;

export function isQueueRowOf(entity: Entity, ids: string[]): SQL | undefined {
  return and(eq(syncQueue.entity, entity), isOneOf(syncQueue.entityId, ids));
}

/**
 * Appends one queue row per id, and clears the records' rejections because their content changed.
 * Earlier rows keep their position: a rep's reassignment must upload before the delete of its
 * former athlete, even if the rep is edited again after that delete.
 */
export async function enqueueWrites(
  transaction: Transaction,
  write: QueuedWrite,
  ids: string[],
): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_INSERT)) {
    await transaction
      .update(syncQueue)
      .set({ rejectionReason: null })
      .where(isQueueRowOf(write.entity, batch));
    await transaction.insert(syncQueue).values(batch.map((entityId) => ({ ...write, entityId })));
  }
}
