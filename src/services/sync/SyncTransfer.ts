import type { CoachApi } from '@/api/CoachApi';
import type { SyncQueueRepository } from '@/database/repositories/SyncQueueRepository';
import type { ServerClockReading, SyncRepository } from '@/database/repositories/SyncRepository';
import type { Timestamp } from '@/domain/entities';
import type { Clock } from '@/interfaces/Clock';
import type { Store } from '@/services/Store';
import { ChangeCodec } from './ChangeCodec';
import type { SyncState } from './SyncState';

interface SyncTransferDependencies {
  api: CoachApi;
  clock: Clock;
  queue: SyncQueueRepository;
  repository: SyncRepository;
  store: Store<SyncState>;
  /** Called instead of storing a page whose `dataEpoch` differs from the checkpoint's. */
  onEpochChange: (dataEpoch: number) => Promise<void>;
}

/** Moves one batch or one page. A response that arrives after `signal` aborts is dropped. */
export class SyncTransfer {
  constructor(private readonly dependencies: SyncTransferDependencies) {}

  /** Resolves with whether there was anything to push. */
  async pushBatch(maxBytes: number, signal: AbortSignal): Promise<boolean> {
    const { api, clock, queue, repository, store } = this.dependencies;
    // Read before the records, so that records from an earlier epoch never carry a later one.
    const { dataEpoch } = store.getValue().checkpoint;
    const batch = await queue.readBatch(maxBytes);
    if (batch.changes.length === 0) return false;
    const items = await new ChangeCodec(clock).encodeChanges(batch.changes);
    const response = await api.pushChanges({ dataEpoch, items }).catch(async (error: unknown) => {
      if (!signal.aborted) await queue.incrementAttempts(batch);
      throw error;
    });
    if (signal.aborted) return true;
    const { results, serverTime } = response;
    await repository.storePushResults(batch, results, this.readServerClock(serverTime));
    store.mergeValue({ failure: null, lastSyncedAt: serverTime });
    return true;
  }

  /** Resolves with whether the server has more to pull. */
  async pullPage(signal: AbortSignal): Promise<boolean> {
    const { api, clock, repository, store, onEpochChange } = this.dependencies;
    const previousCheckpoint = store.getValue().checkpoint;
    const page = await api.pullChanges(previousCheckpoint.cursor);
    const { cursor, dataEpoch, hasMore, serverTime } = page;
    const clockReading = this.readServerClock(serverTime);
    const changes = await new ChangeCodec(clock).decodeChanges(page.changes);
    if (signal.aborted) return true;
    if (dataEpoch !== previousCheckpoint.dataEpoch) {
      await onEpochChange(dataEpoch);
      return true;
    }
    const isFirstDownloadComplete = previousCheckpoint.isFirstDownloadComplete || !hasMore;
    const checkpoint = { cursor, dataEpoch, isFirstDownloadComplete };
    await repository.storePage(changes, checkpoint, clockReading);
    store.mergeValue({ checkpoint, failure: null, lastSyncedAt: serverTime });
    return hasMore;
  }

  private readServerClock(serverTime: Timestamp): ServerClockReading {
    const offsetMillis = Math.round(Date.parse(serverTime) - this.dependencies.clock.now());
    return { serverTime, offsetMillis };
  }
}
