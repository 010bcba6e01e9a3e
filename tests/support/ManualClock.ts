import { setImmediate as flushPromises } from 'node:timers/promises';
import { minBy } from 'es-toolkit';
import type { CancelTimer, Clock } from '@/interfaces/Clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only in `advanceTime`. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private currentTime = Date.parse('2027-01-08T10:00:00.000Z')) {}

  readonly now = (): number => this.currentTime;

  readonly setTimeout = (callback: () => void, delayMillis: number): CancelTimer => {
    const timer = { dueAt: this.currentTime + delayMillis, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Runs each timer that falls due in order, and lets promises settle after each one. */
  async advanceTime(durationMillis: number): Promise<void> {
    const endTime = this.currentTime + durationMillis;
    for (;;) {
      await flushPromises();
      const timer = minBy([...this.timers], ({ dueAt }) => dueAt);
      if (!timer || timer.dueAt > endTime) break;
      this.timers.delete(timer);
      this.currentTime = Math.max(this.currentTime, timer.dueAt);
      timer.callback();
    }
    this.currentTime = endTime;
  }
}
