import { createMetric, type Metric } from '@/components/MetricGrid';
import type { TargetValues } from '@/domain/athletes/athleteTargets';
import { formatFieldNumber } from '@/domain/fieldSchemas';
import { PEAK_POWER_DECREMENT_PCT } from '@/domain/profiles/trainingZone';
import { calculateDecrementLoad } from '@/domain/training/load';
import type { Units } from '@/domain/units';
import type { AthleteOverview } from './readAthleteOverview';

function createTargetMetric(label: string, target: TargetValues, units: Units): Metric {
  if (target.targetSpeedMs !== null) return createMetric(label, target.targetSpeedMs, units.speed);
  if (target.targetLoadKg !== null) return createMetric(label, target.targetLoadKg, units.load);
  return { label, value: formatFieldNumber(target.targetDecrementPct), unit: '% slower' };
}

export function listSummaryMetrics(
  { profiles, exerciseTargets }: AthleteOverview,
  units: Units,
): Metric[] {
  const { v0 = null, l0 = null } = profiles[0] ?? {};
  const decrementLoadKg = l0 === null ? null : calculateDecrementLoad(l0, PEAK_POWER_DECREMENT_PCT);
  const shownTarget =
    exerciseTargets.find(({ target }) => target?.targetSpeedMs) ?? exerciseTargets[0];
  return [
    createMetric('Max speed v0', v0, units.speed),
    createMetric('Zero-speed load L0', l0, units.load),
    createMetric(`${PEAK_POWER_DECREMENT_PCT}% decrement load`, decrementLoadKg, units.load),
    shownTarget?.target
      ? createTargetMetric(`Target · ${shownTarget.exercise.name}`, shownTarget.target, units)
      : { label: 'Target', value: null },
  ];
}
