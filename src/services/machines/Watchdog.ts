import { clamp } from 'es-toolkit';
import type { CancelTimer, Clock } from '@/interfaces/Clock';

interface Dependencies {
  clock: Clock;
  timeoutMillis: number;
  onTimeout: () => void;
}

/** Calls `onTimeout` once `timeoutMillis` pass without a `reset`. It starts when created. */
export class Watchdog {
  private resetAt: number | null = null;
  private cancelTimer: CancelTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.cancelTimer = this.startTimer(dependencies.timeoutMillis);
  }

  /** Only records the time: it runs for every packet, and each timer is a native call. */
  reset(): void {
    this.resetAt = this.dependencies.clock.now();
  }

  cancel(): void {
    this.cancelTimer();
  }

  private startTimer(delayMillis: number): CancelTimer {
    const { clock, timeoutMillis, onTimeout } = this.dependencies;
    return clock.setTimeout(() => {
      if (this.resetAt === null) {
        onTimeout();
        return;
      }
      // The clamp bounds the effect of a change to the system time.
      const remainingMillis = clamp(this.resetAt + timeoutMillis - clock.now(), 0, timeoutMillis);
      this.resetAt = null;
      this.cancelTimer = this.startTimer(remainingMillis);
    }, delayMillis);
  }
}
