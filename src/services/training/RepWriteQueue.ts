import { noop, omit } from 'es-toolkit';
import { createSerialQueue } from '@/domain/createSerialQueue';
import type { Rep, RepWithSamples } from '@/domain/entities';
import type { CancelTimer, Clock } from '@/interfaces/Clock';

const RETRY_DELAY_MILLIS = 3000;

interface Dependencies {
  clock: Clock;
  writeRep: (rep: RepWithSamples) => Promise<void>;
  onChange: () => void;
}

/** Keeps each finished rep in memory until its write succeeds, and retries failed writes. */
export class RepWriteQueue {
  private readonly queue: RepWithSamples[] = [];
  private hasFailed = false;
  private readonly runExclusive = createSerialQueue();
  private cancelRetry: CancelTimer = noop;
  private isDisposed = false;

  constructor(private readonly dependencies: Dependencies) {}

  get pendingReps(): Rep[] {
    return this.queue.map((rep) => omit(rep, ['samples']));
  }

  get failedRepCount(): number {
    return this.hasFailed ? this.queue.length : 0;
  }

  enqueueRep(rep: RepWithSamples): void {
    this.queue.push(rep);
    this.flushInBackground();
  }

  /** Resolves once every queued rep is stored, and rejects if a write fails. */
  flushReps(): Promise<void> {
    return this.runExclusive(() => this.writeReps());
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelRetry();
  }

  /** A failure is reported through `failedRepCount`. */
  private flushInBackground(): void {
    this.flushReps().catch(noop);
  }

  private async writeReps(): Promise<void> {
    const { clock, writeRep, onChange } = this.dependencies;
    this.cancelRetry();
    try {
      for (const rep of [...this.queue]) {
        await writeRep(rep);
        this.queue.shift();
      }
      this.hasFailed = false;
    } catch (error) {
      this.hasFailed = true;
      if (!this.isDisposed) {
        this.cancelRetry = clock.setTimeout(() => this.flushInBackground(), RETRY_DELAY_MILLIS);
      }
      throw error;
    } finally {
      onChange();
    }
  }
}
