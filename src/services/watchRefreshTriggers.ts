import type { Clock } from '@/interfaces/Clock';
import type { Device } from '@/interfaces/Device';
import type { Network } from '@/interfaces/Network';
import type { Unsubscribe } from '@/interfaces/Observable';
import { watchTransition } from './watchTransition';

export interface RefreshTriggerSources {
  clock: Clock;
  network: Pick<Network, 'isConnected'>;
  device: Pick<Device, 'isInForeground'>;
}

/** Calls `listener` every `intervalMillis`, and when connectivity or the foreground returns. */
export function watchRefreshTriggers(
  { clock, network, device }: RefreshTriggerSources,
  intervalMillis: number,
  listener: () => void,
): Unsubscribe {
  let cancelInterval = clock.setTimeout(handleInterval, intervalMillis);
  function handleInterval(): void {
    cancelInterval = clock.setTimeout(handleInterval, intervalMillis);
    listener();
  }
  const subscriptions = [network.isConnected, device.isInForeground].map((condition) =>
    watchTransition(condition, true, listener),
  );
  return () => {
    cancelInterval();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
