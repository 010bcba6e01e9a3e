import type { PropsWithChildren, ReactNode } from 'react';
import { createMetric } from '@/components/MetricGrid';
import { useThrottledFrame } from '@/components/trace/useThrottledFrame';
import { useUnits } from '@/hooks/useUnits';
import { SpeedReadout } from './SpeedReadout';
import { useLiveSource } from './traceSources';

/** The focused lane's current values. This is the only component that renders during a rep. */
export function LiveReadout({ children }: PropsWithChildren): ReactNode {
  const units = useUnits();
  const { latest, distanceM, points } = useThrottledFrame(useLiveSource());
  const hasSamples = points.length > 0;
  return (
    <SpeedReadout
      speedMs={latest.speedMs}
      isDimmed={!hasSamples}
      metrics={[
        createMetric('Force', hasSamples ? latest.forceN : null, units.force),
        createMetric('Power', hasSamples ? latest.powerW : null, units.power),
        createMetric('Distance', hasSamples ? distanceM : null, units.distance),
        createMetric('Time', hasSamples ? latest.timeS : null, units.time),
      ]}
    >
      {children}
    </SpeedReadout>
  );
}
