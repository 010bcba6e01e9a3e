import type { Sample } from './entities';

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
}
