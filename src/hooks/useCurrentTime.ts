import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useAppServices } from '@/contexts/AppServicesContext';

/**
 * Returns the epoch time, and renders again every `intervalMillis`; null pauses it. Ticks fall on
 * multiples of the interval, so that all timers on a screen change together.
 */
export function useCurrentTime(intervalMillis: number | null = millisecondsInMinute): number {
  const { clock } = useAppServices();
  const [currentTime, setCurrentTime] = useState(clock.now);

  useEffect(() => {
    if (intervalMillis === null) return undefined;
    const scheduleTick = (): (() => void) =>
      clock.setTimeout(
        () => {
          setCurrentTime(clock.now());
          cancelTick = scheduleTick();
        },
        intervalMillis - (clock.now() % intervalMillis),
      );
    let cancelTick = scheduleTick();
    return () => cancelTick();
  }, [clock, intervalMillis]);

  return currentTime;
}
