import type { ReactNode } from 'react';
import { LiveTrace, type ReferenceTrace } from '@/components/trace/LiveTrace';
import { estimateMaxima, type TraceSource } from '@/domain/liveTrace';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState } from './SessionContext';
import { useLiveSource } from './traceSources';

interface LaneTraceProps {
  /** A finished rep to draw instead of the rep in progress. */
  finishedSource?: TraceSource | null;
  reference?: ReferenceTrace | null;
}

/** The focused lane's trace. It fills its parent. */
export function LaneTrace({ finishedSource, reference = null }: LaneTraceProps): ReactNode {
  const units = useUnits();
  const liveSource = useLiveSource();
  const category = useSessionState(({ focusedLane }) => focusedLane.exercise?.category ?? 'sprint');
  const totalLoadKg = useSessionState(
    ({ focusedLane: { settings, machines } }) => (settings?.loadKg ?? 0) * machines.length,
  );
  return (
    <LiveTrace
      source={finishedSource ?? liveSource}
      initialMaxima={finishedSource ? null : estimateMaxima(category, totalLoadKg)}
      reference={reference}
      units={units}
    />
  );
}
