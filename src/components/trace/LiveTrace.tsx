import { range, zip } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Colors } from '@/constants/colors';
import { createLinearAxis } from '@/domain/charts/axes';
import {
  POINT_OFFSETS,
  POINT_SIZE,
  type TraceFrame,
  type TraceSource,
} from '@/domain/charts/liveTrace';
import type { Sample } from '@/domain/entities';
import type { Units } from '@/domain/units';
import { Chart, type ChartPanel } from '../charts/Chart';
import { LABEL_GAP, type Plot } from '../charts/chartLayout';
import { ChartText, useChartFontSize } from '../charts/ChartText';
import { ChartLine } from '../charts/marks';
import { SERIES_TEXT_COLORS } from '../charts/seriesColors';
import { TRACE_CHANNELS } from '../charts/traceChannels';
import { useColors } from '../theme';
import type { ChannelStyle } from './recordTracePicture';
import { TraceCanvas } from './TraceCanvas';
import { useTraceMaxima } from './useTraceMaxima';

/** An earlier rep whose speed is drawn dashed behind the trace. */
export interface ReferenceTrace {
  frame: TraceFrame;
  label: string;
}

interface LiveTraceProps {
  source: TraceSource;
  /** The expected maxima of a rep that has not finished; null fits the axes to `source`. */
  initialMaxima: Sample | null;
  reference: ReferenceTrace | null;
  units: Units;
}

function ReferenceLine({ plot, frame, label }: ReferenceTrace & { plot: Plot }): ReactNode {
  const labelY = plot.top - LABEL_GAP - useChartFontSize() / 2;
  const points = range(0, frame.points.length, POINT_SIZE).map((offset) => ({
    x: frame.points[offset] ?? 0,
    y: frame.points[offset + POINT_OFFSETS.speedMs] ?? 0,
  }));
  return (
    <>
      <ChartLine plot={plot} points={points} color="secondaryText" width={1.5} pattern="dashed" />
      <ChartText x={plot.right} y={labelY} anchor="end">{`- - ${label}`}</ChartText>
    </>
  );
}

function createChannelStyles(plots: Plot[], colors: Colors): ChannelStyle[] {
  return zip(TRACE_CHANNELS, plots).map(([channel, { left, top, bottom, ...plot }]) => ({
    valueOffset: POINT_OFFSETS[channel.key],
    left,
    top,
    bottom,
    pixelsPerSecond: (plot.right - left) / plot.xScale.invert(plot.right),
    pixelsPerUnit: (bottom - top) / plot.yScale.invert(top),
    color: colors[channel.quantity],
    lineWidth: channel.lineWidth,
    markerRingColor: channel.key === 'speedMs' ? colors.surface : null,
  }));
}

/** Speed, force and power of a rep while it is recorded, and after it. It fills its parent. */
export function LiveTrace({ source, initialMaxima, reference, units }: LiveTraceProps): ReactNode {
  const colors = useColors();
  const maxima = useTraceMaxima(source, initialMaxima);
  const getAxisValues = (key: keyof Sample): number[] => [
    0,
    Math.max(maxima[key], reference?.frame.maxima[key] ?? 0),
  ];
  const panels = TRACE_CHANNELS.map(({ key, name, quantity, flex }): ChartPanel => ({
    title: `${name} ${units[quantity].symbol}`,
    titleColor: SERIES_TEXT_COLORS[quantity],
    flex,
    yAxis: createLinearAxis(getAxisValues(key), {
      unit: units[quantity],
      intervalCount: key === 'speedMs' ? 2 : 4,
    }),
    renderMarks: (plot) =>
      key === 'speedMs' && reference && <ReferenceLine plot={plot} {...reference} />,
  }));
  const maximaText = TRACE_CHANNELS.map(
    ({ key, name, quantity }) => `${name} up to ${units[quantity].formatValue(maxima[key])}`,
  ).join(', ');
  return (
    <Chart
      label={initialMaxima ? 'Live trace of speed, force and power' : `Trace: ${maximaText}`}
      xAxis={createLinearAxis(getAxisValues('timeS'), {
        unit: units.time,
        intervalCount: 8,
        hasSymbol: true,
      })}
      panels={panels}
      renderOverlay={(plots) =>
        plots.length > 0 && (
          <TraceCanvas source={source} channelStyles={createChannelStyles(plots, colors)} />
        )
      }
    />
  );
}
