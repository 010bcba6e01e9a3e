import type { Category, Direction, Sample } from '@/domain/entities';
import { filterLowPass } from './lowPassFilter';
import { calculateMeanInterval, findPeak, integrateSeries, resampleChannel } from './series';

export interface Movement {
  category: Category;
  direction: Direction;
}

/** Evenly spaced speeds, oriented so that the exercise's first leg is positive. */
export interface SpeedTrace {
  intervalS: number;
  rawSpeeds: number[];
  filteredSpeeds: number[];
}

/** The part of a `SpeedTrace` from onset: index 0 is the onset. */
export interface Motion extends SpeedTrace {
  /** The index of the onset in the whole trace. */
  onsetIndex: number;
  /** Metres from the position at onset. */
  positions: number[];
}

/** 1.3 Hz removes the speed ripple of each stride; a lift needs 10 Hz to keep its peak. */
const CUTOFFS_HZ: Record<Category, number> = { sprint: 1.3, changeOfDirection: 1.3, strength: 10 };
export const ONSET_SPEED_MS = 0.2;

export function createSpeedTrace(
  samples: readonly Sample[],
  { category, direction }: Movement,
): SpeedTrace {
  const intervalS = calculateMeanInterval(samples);
  const signedSpeeds = resampleChannel(samples, 'speedMs');
  const rawSpeeds = direction === 'toward' ? signedSpeeds.map((speed) => -speed) : signedSpeeds;
  const filteredSpeeds =
    intervalS > 0
      ? filterLowPass(rawSpeeds, { sampleRateHz: 1 / intervalS, cutoffHz: CUTOFFS_HZ[category] })
      : rawSpeeds;
  return { intervalS, rawSpeeds, filteredSpeeds };
}

/** Searches backwards from half the peak speed, so that a walk to the start line is skipped. */
function findOnsetIndex({ rawSpeeds, filteredSpeeds }: SpeedTrace): number {
  const peakSpeedMs = findPeak(filteredSpeeds);
  // Below the onset speed the peak may be noise anywhere in the trace.
  if (peakSpeedMs < ONSET_SPEED_MS) return 0;
  const halfPeakIndex = filteredSpeeds.findIndex((speed) => speed >= peakSpeedMs / 2);
  const precedingSpeeds = rawSpeeds.slice(0, halfPeakIndex);
  const lastRestIndex = precedingSpeeds.findLastIndex((speed) => speed < ONSET_SPEED_MS);
  return Math.max(lastRestIndex, 0);
}

export function trimToOnset(trace: SpeedTrace): Motion {
  const onsetIndex = findOnsetIndex(trace);
  const rawSpeeds = trace.rawSpeeds.slice(onsetIndex);
  return {
    intervalS: trace.intervalS,
    onsetIndex,
    rawSpeeds,
    filteredSpeeds: trace.filteredSpeeds.slice(onsetIndex),
    positions: integrateSeries(rawSpeeds, trace.intervalS),
  };
}

export function createMotion(samples: readonly Sample[], movement: Movement): Motion {
  return trimToOnset(createSpeedTrace(samples, movement));
}

/** Returns the time from onset at which `positions` first reaches `distanceM`, or null. */
export function findTimeAtDistance(
  { positions, intervalS }: Pick<Motion, 'positions' | 'intervalS'>,
  distanceM: number,
): number | null {
  const index = positions.findIndex((position) => position >= distanceM);
  const previousM = positions[index - 1];
  const nextM = positions[index];
  if (previousM === undefined || nextM === undefined) return null;
  return (index - 1 + (distanceM - previousM) / (nextM - previousM)) * intervalS;
}

/** Returns `samples` from onset, with time counted from there. Signs are unchanged. */
export function alignSamplesAtOnset(samples: readonly Sample[], movement: Movement): Sample[] {
  const trace = createSpeedTrace(samples, movement);
  // Half an interval earlier, so that the sample nearest to the onset is included.
  const startTimeS = (samples[0]?.timeS ?? 0) + (findOnsetIndex(trace) - 0.5) * trace.intervalS;
  const movingSamples = samples.filter((sample) => sample.timeS >= startTimeS);
  const onsetTimeS = movingSamples[0]?.timeS ?? 0;
  return movingSamples.map((sample) => ({ ...sample, timeS: sample.timeS - onsetTimeS }));
}
