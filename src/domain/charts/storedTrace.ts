import { alignSamplesAtOnset, type Movement } from '@/domain/analysis/motion';
import { calculateBinMeans } from '@/domain/analysis/series';
import type { Sample } from '@/domain/entities';

/** A stored rep reduced to what is drawn: one array per channel, all of the same length. */
export type StoredTrace = Record<keyof Sample, number[]>;

/** About one point per pixel of the widest chart. */
const MAX_POINT_COUNT = 600;

/** Time counts from onset, speed is positive on the first leg, and power is a magnitude. */
export function createStoredTrace(samples: readonly Sample[], movement: Movement): StoredTrace {
  const alignedSamples = alignSamplesAtOnset(samples, movement);
  const speedSign = movement.direction === 'toward' ? -1 : 1;
  function decimateChannel(getValue: (sample: Sample) => number): number[] {
    return calculateBinMeans(alignedSamples.map(getValue), MAX_POINT_COUNT);
  }
  return {
    timeS: decimateChannel((sample) => sample.timeS),
    speedMs: decimateChannel((sample) => speedSign * sample.speedMs),
    forceN: decimateChannel((sample) => sample.forceN),
    powerW: decimateChannel((sample) => Math.abs(sample.powerW)),
  };
}
