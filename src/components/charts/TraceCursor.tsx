import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, SPACING } from '@/constants/layout';
import type { StoredTrace } from '@/domain/charts/storedTrace';
import type { Units } from '@/domain/units';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Row } from '../Flex';
import { useColors } from '../theme';
import type { Plot } from './chartLayout';
import { findChannelValue, TRACE_CHANNELS, type TraceChannel } from './traceChannels';

interface TraceCursorProps {
  trace: StoredTrace;
  comparedTrace: StoredTrace | null;
  units: Units;
  /** One for each of `TRACE_CHANNELS`; empty until the chart has been measured. */
  plots: Plot[];
}

interface ChannelCursorProps extends Omit<TraceCursorProps, 'plots'> {
  channel: TraceChannel;
  plot: Plot;
  timeS: number;
}

const DRAG_THRESHOLD = 8;
const DOT_SIZE = 12;
const READOUT_HEIGHT = 28;
const TIME_WIDTH = 100;

function ChannelCursor({
  trace,
  comparedTrace,
  units,
  channel,
  plot,
  timeS,
}: ChannelCursorProps): ReactNode {
  const colors = useColors();
  const unit = units[channel.quantity];
  const value = findChannelValue(trace, channel, timeS);
  const comparedValue = comparedTrace ? findChannelValue(comparedTrace, channel, timeS) : undefined;
  const left = plot.xScale(timeS);
  const dotColors = { backgroundColor: colors[channel.quantity], borderColor: colors.surface };
  const lineFrame = { left, top: plot.top, height: plot.bottom - plot.top };
  return (
    <>
      <View style={[styles.line, lineFrame, { backgroundColor: colors.controlBorder }]} />
      {value !== undefined && (
        <View style={[styles.dot, dotColors, { left, top: plot.yScale(value) }]} />
      )}
      <Row style={[styles.readout, { top: plot.top - READOUT_HEIGHT, width: plot.right }]}>
        <AppText isNumeric variant="caption" weight="bold">
          {value === undefined ? '–' : unit.formatValue(value)}
        </AppText>
        {comparedValue !== undefined && (
          <AppText isNumeric variant="caption" color="secondaryText">
            vs {unit.formatNumber(comparedValue)}
          </AppText>
        )}
      </Row>
      {channel === TRACE_CHANNELS.at(-1) && (
        <Row justify="center" style={[styles.time, { left, top: plot.bottom }]}>
          <Badge label={units.time.formatValue(timeS)} tone="primary" />
        </Row>
      )}
    </>
  );
}

/** Holds the cursor's state above the chart, so that a drag does not redraw the trace. */
export function TraceCursor({ plots, ...traceProps }: TraceCursorProps): ReactNode {
  const [timeS, setTimeS] = useState<number | null>(null);

  function moveCursor({ x }: { x: number }): void {
    setTimeS(plots[0]?.xScale.invert(x) ?? null);
  }

  // Only a horizontal drag activates, which leaves a vertical one to the enclosing scroll view.
  const drag = Gesture.Pan()
    .withTestId('trace-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveCursor);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {timeS !== null &&
          TRACE_CHANNELS.map((channel, index) => {
            const plot = plots[index];
            return (
              plot && (
                <ChannelCursor
                  key={channel.key}
                  {...traceProps}
                  channel={channel}
                  plot={plot}
                  timeS={timeS}
                />
              )
            );
          })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: 1, marginLeft: -0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
  time: {
    position: 'absolute',
    width: TIME_WIDTH,
    marginLeft: -TIME_WIDTH / 2,
    marginTop: SPACING.xs,
  },
  readout: {
    position: 'absolute',
    height: READOUT_HEIGHT,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
