import { ONSET_SPEED_MS } from '@/domain/analysis/motion';
import {
  POINT_OFFSETS,
  POINT_SIZE,
  type TraceFrame,
  type TraceSource,
} from '@/domain/charts/liveTrace';
import type { Sample } from '@/domain/entities';
import { Store } from '@/services/Store';

export const MAX_POINT_COUNT = 400;
/** Above walking and lifting speeds, so that one repetition of a set never replaces another. */
const RUN_SPEED_MS = 2;

function createZeroSample(): Sample {
  return { timeS: 0, speedMs: 0, forceN: 0, powerW: 0 };
}

/**
 * Reduces the samples of one rep to at most `MAX_POINT_COUNT` points, each the mean of a bucket of
 * samples, so that a frame costs the same however long the rep is. It mutates its fields in place
 * because it runs for every sample.
 */
export class TraceBuffer implements TraceSource {
  private readonly points = new Float32Array(MAX_POINT_COUNT * POINT_SIZE);
  private pointCount = 0;
  private bucketCapacity = 1;
  private bucketSize = 0;
  private bucketSums = createZeroSample();
  private readonly latest = createZeroSample();
  private readonly maxima = createZeroSample();
  private distanceM = 0;
  private onsetTimeS: number | null = null;
  /** The running values at the latest sample below `ONSET_SPEED_MS`. */
  private lastRest: { timeS: number; distanceM: number; maxSpeedMs: number } | null = null;
  private frame: TraceFrame | null = null;
  private readonly revision = new Store(0);

  readonly subscribe = this.revision.subscribe;

  /** `samples` must be in time order and free of spikes. */
  appendSamples(samples: readonly Sample[]): void {
    for (const sample of samples) {
      this.updateRunningValues(sample);
      this.addLatestToBucket();
      this.updateOnset();
    }
    this.frame = null;
    this.revision.setValue(this.revision.getValue() + 1);
  }

  getFrame(): TraceFrame {
    this.frame ??= {
      points: this.points.slice(0, this.pointCount * POINT_SIZE),
      latest: { ...this.latest },
      maxima: { ...this.maxima, timeS: this.latest.timeS },
      distanceM: this.distanceM,
    };
    return this.frame;
  }

  private updateRunningValues(sample: Sample): void {
    const { latest, maxima } = this;
    this.onsetTimeS ??= sample.timeS;
    const timeS = sample.timeS - this.onsetTimeS;
    latest.speedMs = Math.abs(sample.speedMs);
    latest.forceN = Math.abs(sample.forceN);
    latest.powerW = Math.abs(sample.powerW);
    this.distanceM += latest.speedMs * (timeS - latest.timeS);
    latest.timeS = timeS;
    maxima.speedMs = Math.max(maxima.speedMs, latest.speedMs);
    maxima.forceN = Math.max(maxima.forceN, latest.forceN);
    maxima.powerW = Math.max(maxima.powerW, latest.powerW);
  }

  private addLatestToBucket(): void {
    const { bucketSums, latest } = this;
    bucketSums.timeS += latest.timeS;
    bucketSums.speedMs += latest.speedMs;
    bucketSums.forceN += latest.forceN;
    bucketSums.powerW += latest.powerW;
    this.bucketSize += 1;
    if (this.bucketSize === this.bucketCapacity) this.flushBucket();
  }

  private flushBucket(): void {
    const { points, bucketSums, bucketSize } = this;
    if (bucketSize === 0) return;
    const offset = this.pointCount * POINT_SIZE;
    points[offset + POINT_OFFSETS.timeS] = bucketSums.timeS / bucketSize;
    points[offset + POINT_OFFSETS.speedMs] = bucketSums.speedMs / bucketSize;
    points[offset + POINT_OFFSETS.forceN] = bucketSums.forceN / bucketSize;
    points[offset + POINT_OFFSETS.powerW] = bucketSums.powerW / bucketSize;
    this.pointCount += 1;
    this.bucketSums = createZeroSample();
    this.bucketSize = 0;
    if (this.pointCount === MAX_POINT_COUNT) this.halveResolution();
  }

  private halveResolution(): void {
    const { points } = this;
    this.pointCount /= 2;
    this.bucketCapacity *= 2;
    for (let index = 0; index < this.pointCount * POINT_SIZE; index += 1) {
      const sourceIndex = 2 * index - (index % POINT_SIZE);
      points[index] = ((points[sourceIndex] ?? 0) + (points[sourceIndex + POINT_SIZE] ?? 0)) / 2;
    }
  }

  /**
   * Estimates onset without the rest of the rep: it moves to the latest standstill when the
   * movement after it is the first one, or is a run at twice the speed of all earlier movement.
   */
  private updateOnset(): void {
    const { latest, lastRest } = this;
    if (latest.speedMs < ONSET_SPEED_MS) {
      const { distanceM, maxima } = this;
      this.lastRest = { timeS: latest.timeS, distanceM, maxSpeedMs: maxima.speedMs };
      return;
    }
    if (!lastRest) return;
    const isFirstMovement = lastRest.maxSpeedMs < ONSET_SPEED_MS;
    if (isFirstMovement || latest.speedMs > Math.max(RUN_SPEED_MS, 2 * lastRest.maxSpeedMs)) {
      this.dropPointsBefore(lastRest.timeS);
      this.distanceM -= lastRest.distanceM;
      this.lastRest = null;
    }
  }

  private dropPointsBefore(timeS: number): void {
    this.flushBucket();
    const { points } = this;
    const endOffset = this.pointCount * POINT_SIZE;
    let startOffset = 0;
    for (let offset = 0; offset < endOffset; offset += POINT_SIZE) {
      const shiftedTimeS = (points[offset] ?? 0) - timeS;
      points[offset] = shiftedTimeS;
      if (shiftedTimeS < 0) startOffset = offset + POINT_SIZE;
    }
    points.copyWithin(0, startOffset, endOffset);
    this.pointCount = (endOffset - startOffset) / POINT_SIZE;
    this.bucketCapacity = 1;
    this.onsetTimeS = (this.onsetTimeS ?? 0) + timeS;
    this.latest.timeS -= timeS;
  }
}
