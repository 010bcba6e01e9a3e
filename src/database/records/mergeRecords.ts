import { difference } from 'es-toolkit';
import type { Transaction } from '@/database/Database';
import type { Entity } from '@/database/schema';
import { excludeDeletedRecords, purgeRecords } from './deleteRecords';
import { type EntityRecords, readUpdateTimes, upsertRows } from './recordRows';

/**
 * Stores `records` from the server without queueing them; a rep must include its `samples`.
 * A local record stays only if it is strictly newer or deleted.
 */
export async function mergeRecords<E extends Entity>(
  transaction: Transaction,
  entity: E,
  records: EntityRecords[E][],
): Promise<void> {
  const localUpdateTimes = await readUpdateTimes(transaction, entity, records);
  const newestRecords = records.filter(
    ({ id, updatedAt }) => updatedAt >= (localUpdateTimes.get(id) ?? updatedAt),
  );
  const liveRecords = await excludeDeletedRecords(transaction, entity, newestRecords);
  await upsertRows(transaction, entity, liveRecords);
  // A rep that was moved to a deleted athlete must not remain under its former athlete.
  const deletedIds = difference(newestRecords, liveRecords).map(({ id }) => id);
  const orphanIds = deletedIds.filter((id) => localUpdateTimes.has(id));
  await purgeRecords(transaction, entity, orphanIds);
}
