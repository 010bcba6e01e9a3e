import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import type { SeriesColor } from '@/components/charts/seriesColors';
import { TrendChart, type TrendSeries } from '@/components/charts/TrendChart';
import { type Option, SegmentedControl } from '@/components/forms/SegmentedControl';
import { createMetric, type Metric, MetricGrid } from '@/components/MetricGrid';
import { useSizeClass } from '@/components/theme';
import type { Rep } from '@/domain/entities';
import {
  calculateTrendChangePct,
  formatChangePct,
  getSignedLoad,
  type TrendMetric,
} from '@/domain/results/trend';
import type { Quantity, Unit } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

interface TrendCardProps {
  reps: Rep[];
  selectedMetric: TrendMetric;
  onSelectMetric: (metric: TrendMetric) => void;
}

const METRIC_OPTIONS: Option<TrendMetric>[] = [
  { value: 'peakSpeedMs', label: 'Speed' },
  { value: 'peakForceN', label: 'Force' },
  { value: 'peakPowerW', label: 'Power' },
  { value: 'finishTimeS', label: 'Time' },
];

const METRIC_SERIES: Record<TrendMetric, { name: string; quantity: Quantity; color: SeriesColor }> =
  {
    peakSpeedMs: { name: 'Peak speed', quantity: 'speed', color: 'speed' },
    peakForceN: { name: 'Peak force', quantity: 'force', color: 'force' },
    peakPowerW: { name: 'Peak power', quantity: 'power', color: 'power' },
    finishTimeS: { name: 'Time', quantity: 'time', color: 'speed' },
  };

function listPoints(reps: Rep[], getValue: (rep: Rep) => number | null): TrendSeries['points'] {
  return reps.flatMap((rep) => {
    const value = getValue(rep);
    return value === null ? [] : { timestamp: rep.recordedAt, value };
  });
}

function listMetrics(reps: Rep[], metric: TrendMetric, unit: Unit): Metric[] {
  const values = reps.flatMap((rep) => rep[metric] ?? []);
  const changePct = calculateTrendChangePct(reps, metric);
  return [
    createMetric('Latest', values.at(-1) ?? null, unit),
    metric === 'finishTimeS'
      ? createMetric('Quickest', Math.min(...values), unit)
      : createMetric('Highest', Math.max(...values), unit),
    { label: 'Change at same load', value: changePct === null ? null : formatChangePct(changePct) },
    { label: 'Sessions', value: String(reps.length) },
  ];
}

export function TrendCard({ reps, selectedMetric, onSelectMetric }: TrendCardProps): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const options = METRIC_OPTIONS.filter(({ value }) => reps.some((rep) => rep[value] !== null));
  const metric = options.some(({ value }) => value === selectedMetric)
    ? selectedMetric
    : 'peakSpeedMs';
  const { name, quantity, color } = METRIC_SERIES[metric];
  // A result means little without its load, so the load is always charted below it.
  const series: TrendSeries[] = [
    {
      name,
      unit: units[quantity],
      color,
      isPrimary: true,
      points: listPoints(reps, (rep) => rep[metric]),
    },
    {
      name: reps.some((rep) => rep.mode === 'assisted') ? 'Load, assistance below zero' : 'Load',
      unit: units.load,
      color: 'secondaryText',
      points: listPoints(reps, getSignedLoad),
    },
  ];
  return (
    <Card title="Fastest rep of each session" style={styles.card}>
      <SegmentedControl
        label="Charted value"
        options={options}
        value={metric}
        onChange={onSelectMetric}
      />
      <MetricGrid
        metrics={listMetrics(reps, metric, units[quantity])}
        columnCount={isCompact ? 2 : 4}
      />
      <View style={styles.chart}>
        <TrendChart series={series} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 320 },
});
