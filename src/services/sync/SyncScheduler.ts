import type { Clock } from '@/interfaces/Clock';
import { RetryTimer } from './RetryTimer';

/** Lets a burst of writes share one push, and a rep's result render first. */
const SHORT_DELAY_MILLIS = 1000;

/** Runs one sync and resolves with whether it succeeded. It must not write once `signal` aborts. */
type SyncTask = (signal: AbortSignal) => Promise<boolean>;

/** Runs `task` one at a time, and retries it with back-off. */
export class SyncScheduler {
  private readonly timer: RetryTimer;
  private controller = new AbortController();
  private activeLoop: Promise<void> | null = null;
  private isRunRequested = false;
  private isDisposed = false;

  constructor(
    clock: Clock,
    private readonly task: SyncTask,
  ) {
    this.timer = new RetryTimer(clock, () => void this.runNow());
  }

  /** Resolves after a run that started no earlier than this call. */
  async runNow(): Promise<void> {
    if (this.isDisposed) return;
    this.isRunRequested = true;
    await (this.activeLoop ??= this.runWhileRequested());
  }

  /** Does not shorten a back-off. */
  runSoon(): void {
    if (!this.isDisposed) this.timer.scheduleCall(SHORT_DELAY_MILLIS);
  }

  abortRun(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }

  dispose(): void {
    this.isDisposed = true;
    this.isRunRequested = false;
    this.timer.cancelCall();
    this.abortRun();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested) {
      const { signal } = this.controller;
      this.isRunRequested = false;
      this.timer.cancelCall();
      if (await this.task(signal)) this.timer.resetBackOff();
      else if (!signal.aborted) this.timer.scheduleRetry();
    }
    this.activeLoop = null;
  }
}
