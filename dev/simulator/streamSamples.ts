import type { Sample } from '@/domain/entities';
import type { CancelTimer, Clock } from '@/interfaces/Clock';
import { SAMPLE_INTERVAL_S } from './model/physics';

interface StreamOptions {
  clock: Clock;
  intervalMillis: number;
  onSamples: (samples: Sample[]) => void;
  onEnd: () => void;
}

/** Plays `samples` back at their own rate. A late timer gets a larger batch, not a slower run. */
export function streamSamples(samples: Sample[], options: StreamOptions): CancelTimer {
  const { clock, intervalMillis, onSamples, onEnd } = options;
  let previousTime = clock.now();
  let elapsedMillis = 0;
  let sentCount = 0;
  let cancelTimer = clock.setTimeout(sendDueSamples, intervalMillis);

  function sendDueSamples(): void {
    // The lower bound keeps the run going when the clock is set back.
    elapsedMillis += Math.max(clock.now() - previousTime, intervalMillis);
    previousTime = clock.now();
    const dueSamples = samples.slice(
      sentCount,
      Math.round(elapsedMillis / 1000 / SAMPLE_INTERVAL_S),
    );
    sentCount += dueSamples.length;
    onSamples(dueSamples);
    if (sentCount < samples.length) cancelTimer = clock.setTimeout(sendDueSamples, intervalMillis);
    else onEnd();
  }

  return () => cancelTimer();
}
