import { useSyncExternalStore } from 'react';
import type { TraceFrame, TraceSource } from '@/domain/charts/liveTrace';

/** About as fast as a changing number can be read. */
const UPDATES_PER_SECOND = 6;

/** Returns the latest frame of `source`. The rep's own time throttles it, so it needs no timer. */
export function useThrottledFrame(source: TraceSource): TraceFrame {
  useSyncExternalStore(source.subscribe, () =>
    Math.ceil(source.getFrame().latest.timeS * UPDATES_PER_SECOND),
  );
  return source.getFrame();
}
