import type { Metric } from '@/components/MetricGrid';
import { calculateSpeedLossPct, type Repetition } from '@/domain/analysis/repetitions';

export function createSpeedLossMetric(repetitions: Repetition[]): Metric {
  const value = calculateSpeedLossPct(repetitions)?.toFixed(0) ?? null;
  return { label: 'Speed loss', value, unit: '%' };
}
