import { useSyncExternalStore } from 'react';
import type { TraceSource } from '@/domain/charts/liveTrace';
import type { Sample } from '@/domain/entities';

const GROWTH_FACTOR = 1.4;

/**
 * Returns the values that the axes must cover. With `initialMaxima` each one grows in steps, so
 * that a rep in progress causes few renders. Without, they are the maxima of `source`.
 */
export function useTraceMaxima(source: TraceSource, initialMaxima: Sample | null): Sample {
  function getMaximum(key: keyof Sample): number {
    const value = source.getFrame().maxima[key];
    const initialValue = initialMaxima?.[key];
    if (!initialValue) return value;
    const stepCount = Math.ceil(Math.log(value / initialValue) / Math.log(GROWTH_FACTOR));
    return initialValue * GROWTH_FACTOR ** Math.max(stepCount, 0);
  }
  return {
    timeS: useSyncExternalStore(source.subscribe, () => getMaximum('timeS')),
    speedMs: useSyncExternalStore(source.subscribe, () => getMaximum('speedMs')),
    forceN: useSyncExternalStore(source.subscribe, () => getMaximum('forceN')),
    powerW: useSyncExternalStore(source.subscribe, () => getMaximum('powerW')),
  };
}
