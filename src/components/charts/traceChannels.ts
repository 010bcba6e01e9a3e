import type { StoredTrace } from '@/domain/charts/storedTrace';
import type { Point } from './chartLayout';

/** The panels of a trace, from the top. `quantity` names both the unit and the colour. */
export const TRACE_CHANNELS = [
  { key: 'speedMs', name: 'Speed', quantity: 'speed', flex: 2.3, lineWidth: 2.5 },
  { key: 'forceN', name: 'Force', quantity: 'force', flex: 1, lineWidth: 2 },
  { key: 'powerW', name: 'Power', quantity: 'power', flex: 1, lineWidth: 2 },
] as const;

export type TraceChannel = (typeof TRACE_CHANNELS)[number];

export function listChannelPoints(trace: StoredTrace, { key }: TraceChannel): Point[] {
  return trace.timeS.map((timeS, index) => ({ x: timeS, y: trace[key][index] ?? 0 }));
}

/** Returns the first value at or after `timeS`, or undefined after the end of `trace`. */
export function findChannelValue(
  trace: StoredTrace,
  { key }: TraceChannel,
  timeS: number,
): number | undefined {
  return trace[key][trace.timeS.findIndex((pointTimeS) => pointTimeS >= timeS)];
}
