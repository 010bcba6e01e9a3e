import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveTrace, type ReferenceTrace } from '@/components/trace/LiveTrace';
import { estimateMaxima, type TraceSource } from '@/domain/charts/liveTrace';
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
    <View style={styles.trace}>
      <LiveTrace
        source={finishedSource ?? liveSource}
        initialMaxima={finishedSource ? null : estimateMaxima(category, totalLoadKg)}
        reference={reference}
        units={units}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The least height at which the labels of three panels do not overlap.
  trace: { flexGrow: 1, minHeight: 180 },
});
