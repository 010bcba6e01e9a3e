import type { ReactNode } from 'react';
import { findPeak } from '@/domain/analysis/series';
import { createLinearAxis } from '@/domain/charts/axes';
import type { StoredTrace } from '@/domain/charts/storedTrace';
import type { Units } from '@/domain/units';
import { Chart, type ChartPanel } from './Chart';
import { ChartArea, ChartLine } from './marks';
import { SERIES_TEXT_COLORS } from './seriesColors';
import { listChannelPoints, TRACE_CHANNELS, type TraceChannel } from './traceChannels';
import { TraceCursor } from './TraceCursor';

interface TraceChartProps {
  trace: StoredTrace;
  /** A second rep, drawn dashed. */
  comparedTrace: StoredTrace | null;
  units: Units;
}

/** A negative value under this fraction of the peak is noise, and does not extend the axis. */
const NOISE_FRACTION = 0.1;

function createPanel(
  channel: TraceChannel,
  { trace, comparedTrace, units }: TraceChartProps,
): ChartPanel {
  const { name, quantity, flex, lineWidth } = channel;
  const points = listChannelPoints(trace, channel);
  const comparedPoints = comparedTrace ? listChannelPoints(comparedTrace, channel) : [];
  const values = [...points, ...comparedPoints].map((point) => point.y);
  const highest = findPeak(values);
  const lowest = Math.min(...values);
  const isSigned = -lowest > NOISE_FRACTION * highest;
  return {
    title: `${name} ${units[quantity].symbol}`,
    titleColor: SERIES_TEXT_COLORS[quantity],
    flex,
    isSparse: quantity !== 'speed',
    yAxis: createLinearAxis([isSigned ? lowest : 0, highest], {
      unit: units[quantity],
      intervalCount: 4,
    }),
    renderMarks: (plot) => (
      <>
        <ChartArea plot={plot} points={points} color={quantity} isFading={!isSigned} />
        <ChartLine
          plot={plot}
          points={comparedPoints}
          color="secondaryText"
          width={1.5}
          pattern="dashed"
        />
        <ChartLine plot={plot} points={points} color={quantity} width={lineWidth} />
      </>
    ),
  };
}

/** A stored rep's speed, force and power from onset, with the values under the finger. */
export function TraceChart(props: TraceChartProps): ReactNode {
  const { trace, comparedTrace, units } = props;
  const durationS = findPeak(trace.timeS);
  const endTimeS = Math.max(durationS, findPeak(comparedTrace?.timeS ?? []));
  const { ticks } = createLinearAxis([0, endTimeS], {
    unit: units.time,
    intervalCount: 6,
    hasSymbol: true,
  });
  return (
    <Chart
      label={`Trace of speed, force and power over ${units.time.formatValue(durationS)}`}
      xAxis={{ min: 0, max: endTimeS, ticks: ticks.filter((tick) => tick.value <= endTimeS) }}
      panels={TRACE_CHANNELS.map((channel) => createPanel(channel, props))}
      renderOverlay={(plots) => <TraceCursor {...props} plots={plots} />}
    />
  );
}
