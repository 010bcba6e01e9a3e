import { createMetric, type Metric } from '@/components/MetricGrid';
import { calculateRepetitions } from '@/domain/analysis/repetitions';
import { calculateTurnPhases } from '@/domain/analysis/turnPhases';
import type { Rep, Sample } from '@/domain/entities';
import { calculateSplits, SPLIT_SPACING } from '@/domain/splits';
import type { Units } from '@/domain/units';
import { createSpeedLossMetric } from '@/screens/history/createSpeedLossMetric';

function listSprintMetrics(rep: Rep, samples: Sample[], { distance, time }: Units): Metric[] {
  const finishM = rep.exerciseDistanceM;
  const isShortSprint =
    finishM !== null && Math.round(distance.fromSi(finishM)) <= 2 * SPLIT_SPACING;
  const splitM = distance.toSi(isShortSprint ? SPLIT_SPACING : 2 * SPLIT_SPACING);
  const [split] = calculateSplits(samples, rep.direction, splitM);
  const splitMetric = createMetric(distance.formatValue(splitM), split?.timeS ?? null, time);
  const finishLabel = finishM === null ? null : distance.formatValue(finishM);
  return finishLabel === null || finishLabel === splitMetric.label
    ? [splitMetric, createMetric('Distance', rep.distanceM, distance)]
    : [splitMetric, createMetric(finishLabel, rep.finishTimeS, time)];
}

function listTurnMetrics(rep: Rep, samples: Sample[], { time }: Units): Metric[] {
  const entryTimeS = calculateTurnPhases(samples, rep.direction)?.entryTimeS ?? null;
  return [
    createMetric('To the turn', entryTimeS, time),
    createMetric('Time', rep.finishTimeS, time),
  ];
}

function listStrengthMetrics(rep: Rep, samples: Sample[]): Metric[] {
  const repetitions = calculateRepetitions(samples, rep.direction);
  return [
    { label: 'Repetitions', value: repetitions.length > 0 ? String(repetitions.length) : null },
    createSpeedLossMetric(repetitions),
  ];
}

const CATEGORY_METRICS = {
  sprint: listSprintMetrics,
  changeOfDirection: listTurnMetrics,
  strength: listStrengthMetrics,
};

/** Returns the four values under a result: the two peaks, then two that suit its category. */
export function listResultMetrics(rep: Rep, samples: Sample[], units: Units): Metric[] {
  return [
    createMetric('Peak force', rep.peakForceN, units.force),
    createMetric('Peak power', rep.peakPowerW, units.power),
    ...CATEGORY_METRICS[rep.category](rep, samples, units),
  ];
}
