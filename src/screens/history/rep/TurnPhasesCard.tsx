import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { createMetric, MetricGrid } from '@/components/MetricGrid';
import { calculateTurnPhases } from '@/domain/analysis/turnPhases';
import type { Rep, Sample } from '@/domain/entities';
import { BODY_SIDE_LABELS } from '@/domain/labels';
import { useUnits } from '@/hooks/useUnits';
import { Explanation } from './Explanation';
import { TURN_PHASE_FIELDS } from './turnPhaseFields';

export function TurnPhasesCard({ samples, rep }: { samples: Sample[]; rep: Rep }): ReactNode {
  const units = useUnits();
  const phases = calculateTurnPhases(samples, rep.direction);
  return (
    <Card
      title="Phases"
      subtitle="Into and out of the turn"
      accessory={
        rep.bodySide && <Badge label={`${BODY_SIDE_LABELS[rep.bodySide]} side`} tone="primary" />
      }
    >
      {phases ? (
        <MetricGrid
          columnCount={2}
          valueVariant="subheading"
          metrics={TURN_PHASE_FIELDS.map(({ key, label, quantity }) =>
            createMetric(label, phases[key], units[quantity]),
          )}
        />
      ) : (
        <Explanation text="The trace shows no turn, so this rep has no phases." />
      )}
      {phases?.exitTimeS === null && (
        <Explanation text="The rep ended before the athlete was back at the start." />
      )}
    </Card>
  );
}
