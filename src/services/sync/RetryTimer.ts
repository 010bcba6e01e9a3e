import { millisecondsInMinute } from 'date-fns/constants';
import type { CancelTimer, Clock } from '@/interfaces/Clock';

const FIRST_RETRY_DELAY_MILLIS = 2000;
const MAX_RETRY_DELAY_MILLIS = 5 * millisecondsInMinute;

/** Holds at most one scheduled call of `callback`, with exponential back-off for retries. */
export class RetryTimer {
  private cancelTimer: CancelTimer | null = null;
  private retryDelayMillis = FIRST_RETRY_DELAY_MILLIS;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  /** Does nothing if a call is already scheduled. */
  scheduleCall(delayMillis: number): void {
    this.cancelTimer ??= this.clock.setTimeout(() => {
      this.cancelTimer = null;
      this.callback();
    }, delayMillis);
  }

  scheduleRetry(): void {
    this.cancelCall();
    this.scheduleCall(this.retryDelayMillis);
    this.retryDelayMillis = Math.min(2 * this.retryDelayMillis, MAX_RETRY_DELAY_MILLIS);
  }

  resetBackOff(): void {
    this.retryDelayMillis = FIRST_RETRY_DELAY_MILLIS;
  }

  cancelCall(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
