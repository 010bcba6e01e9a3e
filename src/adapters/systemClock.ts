import type { Clock } from '@/interfaces/Clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMillis) {
    const timerId = setTimeout(callback, delayMillis);
    return () => clearTimeout(timerId);
  },
};
