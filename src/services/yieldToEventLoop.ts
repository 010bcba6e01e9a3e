import type { Clock } from '@/interfaces/Clock';

/** Lets presses, renders and Bluetooth events run between the chunks of a long task. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.setTimeout(resolve, 0));
}
