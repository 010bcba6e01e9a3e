import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { createMetric, type Metric, MetricGrid } from '@/components/MetricGrid';
import {
  calculateForceVelocity,
  type ForceVelocityFailure,
  type ForceVelocityProfile,
  MAX_LIGHT_LOAD_PCT,
} from '@/domain/analysis/forceVelocity';
import type { Rep, Sample } from '@/domain/entities';
import type { Units } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';
import { Explanation } from './Explanation';

interface ForceVelocityCardProps {
  samples: Sample[];
  rep: Rep;
  heightCm: number | null;
  onAddHeight: () => void;
}

const FAILURE_EXPLANATIONS: Record<ForceVelocityFailure, string> = {
  notResisted: 'Needs a sprint against a light, constant load, in Resisted mode.',
  missingBodyMass: 'The athlete had no body mass when this rep was recorded.',
  heavyLoad: `Needs a light load: at most ${MAX_LIGHT_LOAD_PCT}% of body weight.`,
  noPlateau: 'This run ended before the athlete reached top speed. Use a longer sprint.',
  poorFit: 'This run was not one all-out acceleration from standing.',
  missingHeight: 'Needs the athlete’s height, to allow for air resistance.',
};

function listMetrics(profile: ForceVelocityProfile, units: Units): Metric[] {
  return [
    createMetric('Max force F0', profile.maxForceN, units.force),
    createMetric('Zero-force speed V0', profile.zeroForceSpeedMs, units.speed),
    createMetric('Max power Pmax', profile.maxPowerW, units.power),
    createMetric('Time constant τ', profile.timeConstantS, units.time),
  ];
}

export function ForceVelocityCard({
  samples,
  rep,
  heightCm,
  onAddHeight,
}: ForceVelocityCardProps): ReactNode {
  const units = useUnits();
  const result = calculateForceVelocity(samples, rep, heightCm);
  return (
    <Card title="Force–velocity profile" subtitle="Horizontal, estimated from this run">
      {result.profile ? (
        <MetricGrid
          metrics={listMetrics(result.profile, units)}
          columnCount={2}
          valueVariant="subheading"
        />
      ) : (
        <>
          <Explanation text={FAILURE_EXPLANATIONS[result.failure]} />
          {result.failure === 'missingHeight' && (
            <Button label="Add height" variant="secondary" onPress={onAddHeight} />
          )}
        </>
      )}
    </Card>
  );
}
