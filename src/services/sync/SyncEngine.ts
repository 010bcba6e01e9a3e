import { millisecondsInMinute } from 'date-fns/constants';
import { ApiError, getErrorCode } from '@/api/ApiError';
import type { Coach } from '@/api/apiTypes';
import type { CoachApi } from '@/api/CoachApi';
import type { Database } from '@/database/Database';
import { type Rejection, SyncQueueRepository } from '@/database/repositories/SyncQueueRepository';
import { SyncRepository } from '@/database/repositories/SyncRepository';
import type { Observable, Unsubscribe } from '@/interfaces/Observable';
import { Store } from '@/services/Store';
import { type RefreshTriggerSources, watchRefreshTriggers } from '@/services/watchRefreshTriggers';
import { watchTransition } from '@/services/watchTransition';
import { CursorSocket } from './CursorSocket';
import { SyncScheduler } from './SyncScheduler';
import type { SyncState } from './SyncState';
import { SyncTransfer } from './SyncTransfer';

const SYNC_INTERVAL_MILLIS = 5 * millisecondsInMinute;
const BATCH_BYTES = 512 * 1024;
/** About three sprints. */
const SMALL_BATCH_BYTES = 64 * 1024;

interface SyncEngineDependencies extends RefreshTriggerSources {
  coach: Pick<Coach, 'dataEpoch'>;
  api: CoachApi;
  database: Database;
  /** Whether a machine is armed or recording. Only small pushes run while it is true. */
  isUnderLoad: Observable<boolean>;
}

/** Keeps one coach's database and the server in step. */
export class SyncEngine {
  private readonly store = new Store<SyncState>({
    isSyncing: false,
    failure: null,
    lastSyncedAt: null,
    pendingCount: 0,
    rejectedCount: 0,
    checkpoint: { dataEpoch: 0, cursor: 0, isFirstDownloadComplete: false },
    serverCursor: null,
    conflictingEpoch: null,
  });
  readonly state: Observable<SyncState> = this.store;

  private readonly queue: SyncQueueRepository;
  private readonly repository: SyncRepository;
  private readonly transfer: SyncTransfer;
  private readonly scheduler: SyncScheduler;
  private readonly socket: CursorSocket;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: SyncEngineDependencies) {
    const { api, clock } = dependencies;
    this.queue = new SyncQueueRepository(dependencies);
    this.repository = new SyncRepository(dependencies);
    this.transfer = new SyncTransfer({
      api,
      clock,
      queue: this.queue,
      repository: this.repository,
      store: this.store,
      onEpochChange: (dataEpoch) => this.handleEpochChange(dataEpoch),
    });
    this.scheduler = new SyncScheduler(clock, (signal) => this.runSync(signal));
    this.socket = new CursorSocket({ api, clock, onCursor: (cursor) => this.handleCursor(cursor) });
  }

  /** Resolves once `state` reflects the database. The first sync continues afterwards. */
  async start(): Promise<void> {
    const { coach, database, isUnderLoad, network } = this.dependencies;
    const checkpoint = await this.repository.ensureCheckpoint(coach.dataEpoch);
    this.store.mergeValue({ checkpoint, lastSyncedAt: await this.repository.getLastSyncedAt() });
    if (coach.dataEpoch > checkpoint.dataEpoch) await this.handleEpochChange(coach.dataEpoch);
    this.subscriptions = [
      watchRefreshTriggers(this.dependencies, SYNC_INTERVAL_MILLIS, () => this.resumeSync()),
      watchTransition(isUnderLoad, false, () => this.scheduler.runSoon()),
      watchTransition(network.isConnected, false, () =>
        this.store.mergeValue({ failure: { kind: 'unreachable' } }),
      ),
      database.subscribe((changedTables) => {
        if (changedTables.has('sync_queue')) void this.handleQueueChange();
      }),
    ];
    await this.handleQueueChange();
    this.resumeSync();
  }

  /** Never rejects: `state.failure` reports the result. */
  syncNow(): Promise<void> {
    return this.scheduler.runNow();
  }

  listRejections(): Promise<Rejection[]> {
    return this.queue.listRejections();
  }

  async retryRejectedRecords(): Promise<void> {
    await this.queue.clearRejections();
    await this.syncNow();
  }

  /** Deletes the server's copy. Sync then pauses until `eraseLocalData` or `backUpAgain`. */
  async deleteCloudData(): Promise<void> {
    const nextEpoch = this.getServerEpoch() + 1;
    await this.dependencies.api.deleteAccountData();
    this.scheduler.abortRun();
    await this.handleEpochChange(nextEpoch);
  }

  /** Erases this device's copy, and continues from whatever the server has now. */
  async eraseLocalData(): Promise<void> {
    this.scheduler.abortRun();
    await this.dependencies.database.eraseData();
    await this.backUpAgain();
  }

  /** Resumes a paused sync by uploading every local record into the server's data epoch. */
  async backUpAgain(): Promise<void> {
    await this.enterEpoch(this.getServerEpoch());
    void this.syncNow();
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.scheduler.dispose();
    this.socket.disconnect();
  }

  private resumeSync(): void {
    this.socket.reconnect();
    void this.syncNow();
  }

  private async runSync(signal: AbortSignal): Promise<boolean> {
    const isConnectionSlow = this.store.getValue().failure?.kind === 'timeout';
    this.store.mergeValue({ isSyncing: true });
    try {
      let hasMore = true;
      while (hasMore && !signal.aborted && this.store.getValue().conflictingEpoch === null) {
        hasMore = await this.runStep(isConnectionSlow, signal);
      }
      return true;
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error);
      return false;
    } finally {
      this.store.mergeValue({ isSyncing: false });
    }
  }

  /** Pushes a batch or, with an empty queue, pulls a page. Resolves with whether to continue. */
  private async runStep(isConnectionSlow: boolean, signal: AbortSignal): Promise<boolean> {
    const isUnderLoad = this.dependencies.isUnderLoad.getValue();
    const maxBytes = isUnderLoad || isConnectionSlow ? SMALL_BATCH_BYTES : BATCH_BYTES;
    try {
      const hasPushed = await this.transfer.pushBatch(maxBytes, signal);
      if (isUnderLoad) return false;
      if (hasPushed) return true;
    } catch (error) {
      // The pull below learns the server's epoch.
      if (getErrorCode(error) !== 'stale_data_epoch') throw error;
    }
    return this.transfer.pullPage(signal);
  }

  private async handleQueueChange(): Promise<void> {
    try {
      const counts = await this.queue.countRecords();
      this.store.mergeValue(counts);
      if (counts.pendingCount > 0) this.scheduler.runSoon();
    } catch (error) {
      this.reportFailure(error);
    }
  }

  private handleCursor(serverCursor: number): void {
    this.store.mergeValue({ serverCursor });
    const { checkpoint, failure } = this.store.getValue();
    const canPull = serverCursor !== checkpoint.cursor && !this.dependencies.isUnderLoad.getValue();
    // A message also proves that the server is reachable again.
    if (canPull || failure) void this.syncNow();
  }

  private async handleEpochChange(dataEpoch: number): Promise<void> {
    if (await this.repository.hasRecords()) {
      this.store.mergeValue({ conflictingEpoch: dataEpoch, failure: null });
    } else {
      await this.enterEpoch(dataEpoch);
    }
  }

  private async enterEpoch(dataEpoch: number): Promise<void> {
    const checkpoint = { ...this.store.getValue().checkpoint, dataEpoch, cursor: 0 };
    await this.repository.requeueAllRecords(checkpoint);
    this.store.mergeValue({ checkpoint, conflictingEpoch: null });
  }

  private getServerEpoch(): number {
    const { conflictingEpoch, checkpoint } = this.store.getValue();
    return conflictingEpoch ?? checkpoint.dataEpoch;
  }

  private reportFailure(error: unknown): void {
    const failure = error instanceof ApiError ? error.failure : ({ kind: 'storage' } as const);
    this.store.mergeValue({ failure });
  }
}
