import type { IconName } from '@/components/Icon';
import type { RankingMetric } from '@/domain/results/ranking';
import { formatChangePct } from '@/domain/results/trend';
import type { Unit, Units } from '@/domain/units';

interface MetricDescription {
  label: string;
  icon: IconName;
  /** Which athletes the ranking includes. */
  requirement: string;
}

const FIRST_REP_REQUIREMENT = 'Athletes appear after their first rep.';

export const METRIC_DESCRIPTIONS: Record<RankingMetric, MetricDescription> = {
  peakSpeed: { label: 'Peak speed', icon: 'speedometer', requirement: FIRST_REP_REQUIREMENT },
  powerPerKg: {
    label: 'Power per kg',
    icon: 'flash',
    requirement: 'Athletes with a body mass appear after their first rep.',
  },
  peakForce: { label: 'Peak force', icon: 'barbell', requirement: FIRST_REP_REQUIREMENT },
  time: {
    label: 'Time',
    icon: 'stopwatch',
    requirement: 'Athletes appear once they cover the exercise’s distance.',
  },
  change: {
    label: 'Change from own best',
    icon: 'trending-up',
    requirement: 'Athletes need a result today and one from an earlier session.',
  },
};

export function getMetricUnit(
  metric: RankingMetric,
  units: Units,
): Pick<Unit, 'formatNumber'> & { symbol?: string } {
  return {
    peakSpeed: units.speed,
    powerPerKg: { symbol: 'W/kg', formatNumber: (value: number) => value.toFixed(1) },
    peakForce: units.force,
    time: units.time,
    change: { formatNumber: formatChangePct },
  }[metric];
}
