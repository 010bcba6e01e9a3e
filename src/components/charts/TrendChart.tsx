import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createDateAxis, createLinearAxis } from '@/domain/charts/axes';
import type { Timestamp } from '@/domain/entities';
import type { Unit } from '@/domain/units';
import { Chart, type ChartPanel } from './Chart';
import { ChartLine, ChartPoints } from './marks';
import { SERIES_TEXT_COLORS, type SeriesColor } from './seriesColors';

export interface TrendSeries {
  name: string;
  unit: Unit;
  color: SeriesColor;
  /** Gives the series most of the height, and a full grid. */
  isPrimary?: boolean;
  points: readonly { timestamp: Timestamp; value: number }[];
}

/** With more points than this the markers would hide the line, so only the latest has one. */
const MAX_MARKER_COUNT = 30;

function createPanel({ name, unit, color, isPrimary, points }: TrendSeries): ChartPanel {
  const linePoints = points.map(({ timestamp, value }) => ({ x: Date.parse(timestamp), y: value }));
  const markers = linePoints.length > MAX_MARKER_COUNT ? linePoints.slice(-1) : linePoints;
  const values = points.map((point) => point.value);
  return {
    title: `${name} (${unit.symbol})`,
    titleColor: SERIES_TEXT_COLORS[color],
    flex: isPrimary ? 3 : 1,
    isSparse: !isPrimary,
    yAxis: createLinearAxis(values, { unit, intervalCount: isPrimary ? 4 : 2 }),
    renderMarks: (plot) => (
      <>
        <ChartLine plot={plot} points={linePoints} color={color} width={2.5} />
        <ChartPoints plot={plot} points={markers} color={color} radius={4.5} />
      </>
    ),
  };
}

function describeSeries({ name, unit, points }: TrendSeries): string {
  const [firstValue, ...laterValues] = points.map((point) => unit.formatValue(point.value));
  const lastValue = laterValues.at(-1);
  if (firstValue === undefined) return `${name}: no results`;
  return lastValue ? `${name}: from ${firstValue} to ${lastValue}` : `${name}: ${firstValue}`;
}

/** Values over time, one panel per series. Points may be in any order. */
export function TrendChart({ series }: { series: readonly TrendSeries[] }): ReactNode {
  const sortedSeries = series.map((item) => ({
    ...item,
    points: sortBy(item.points, ['timestamp']),
  }));
  const times = series.flatMap(({ points }) => points.map((point) => Date.parse(point.timestamp)));
  return (
    <Chart
      label={`Chart over time. ${sortedSeries.map(describeSeries).join('. ')}`}
      xAxis={createDateAxis(times)}
      panels={sortedSeries.map(createPanel)}
    />
  );
}
