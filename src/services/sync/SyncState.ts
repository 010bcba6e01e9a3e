import type { ApiFailure } from '@/api/ApiError';
import type { QueueCounts } from '@/database/repositories/SyncQueueRepository';
import type { Checkpoint } from '@/database/repositories/SyncRepository';
import type { Timestamp } from '@/domain/entities';

export type SyncFailure = ApiFailure | { kind: 'storage' };

export interface SyncState extends QueueCounts {
  isSyncing: boolean;
  /** Why the latest attempt failed; null once the server has answered again. */
  failure: SyncFailure | null;
  lastSyncedAt: Timestamp | null;
  checkpoint: Checkpoint;
  /** The latest cursor from the WebSocket. */
  serverCursor: number | null;
  /** The server's data epoch, if the local records predate it. Sync is paused until it is null. */
  conflictingEpoch: number | null;
}

/** Returns the downloaded share of the server's changes, from 0 to 1, or null if it is unknown. */
export function calculateDownloadProgress({ checkpoint, serverCursor }: SyncState): number | null {
  return serverCursor ? Math.min(1, checkpoint.cursor / serverCursor) : null;
}
