import type { Category, Sample } from '@/domain/entities';

/** The offset of each value within one point of `TraceFrame.points`. */
export const POINT_OFFSETS = { timeS: 0, speedMs: 1, forceN: 2, powerW: 3 } as const;
export const POINT_SIZE = 4;

/** A rep reduced to what is drawn. Values are magnitudes, and time counts from onset. */
export interface TraceFrame {
  /** Interleaved points. A typed array crosses to the UI thread as one memory copy. */
  points: Float32Array;
  latest: Sample;
  maxima: Sample;
  distanceM: number;
}

export interface TraceSource {
  /** Returns the same object until samples are appended. */
  getFrame: () => TraceFrame;
  /** Calls `listener` after samples are appended, and returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

const PEAK_FORCE_N_PER_KG = 15;
const MIN_PEAK_FORCE_N = 50;
/** A heavier load slows the athlete, so power does not keep rising with it. */
const TYPICAL_PEAK_POWER_W = 1000;

/** Returns typical maxima for a rep at `totalLoadKg`, so that the axes rarely change during it. */
export function estimateMaxima(category: Category, totalLoadKg: number): Sample {
  const [timeS, speedMs] = category === 'strength' ? [20, 1.5] : [7, 9];
  const forceN = Math.max(totalLoadKg * PEAK_FORCE_N_PER_KG, MIN_PEAK_FORCE_N);
  return { timeS, speedMs, forceN, powerW: Math.min(forceN * speedMs, TYPICAL_PEAK_POWER_W) };
}
