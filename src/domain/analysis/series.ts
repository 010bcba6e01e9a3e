import { chunk, mean } from 'es-toolkit';
import type { Sample } from '@/domain/entities';

/** Returns the largest of `values` and 0. `Math.max(...values)` overflows the stack on a long rep. */
export function findPeak(values: readonly number[]): number {
  return values.reduce((peak, value) => (value > peak ? value : peak), 0);
}

export function findPeakMagnitude(values: readonly number[]): number {
  return findPeak(values.map(Math.abs));
}

/** Returns the mean time between `samples`, or 0 if they span no time. */
export function calculateMeanInterval(samples: readonly Sample[]): number {
  const spanS = (samples.at(-1)?.timeS ?? 0) - (samples[0]?.timeS ?? 0);
  return spanS > 0 ? spanS / (samples.length - 1) : 0;
}

/** Interpolates one `channel` at evenly spaced times, as many as there are `samples`. */
export function resampleChannel(
  samples: readonly Sample[],
  channel: Exclude<keyof Sample, 'timeS'>,
): number[] {
  const startTimeS = samples[0]?.timeS ?? 0;
  const intervalS = calculateMeanInterval(samples);
  let sourceIndex = 0;
  return samples.map((sample, index) => {
    const timeS = startTimeS + index * intervalS;
    while ((samples[sourceIndex + 1]?.timeS ?? Infinity) <= timeS) sourceIndex++;
    const previous = samples[sourceIndex] ?? sample;
    const next = samples[sourceIndex + 1];
    if (!next) return previous[channel];
    const fraction = (timeS - previous.timeS) / (next.timeS - previous.timeS);
    return previous[channel] + fraction * (next[channel] - previous[channel]);
  });
}

/** Returns the cumulative trapezoidal integral of evenly spaced `values`, starting at 0. */
export function integrateSeries(values: readonly number[], intervalS: number): number[] {
  let integral = 0;
  return values.map((value, index) => {
    if (index > 0) integral += (((values[index - 1] ?? 0) + value) / 2) * intervalS;
    return integral;
  });
}

/** Reduces `values` to at most `maxBinCount` means of equal bins; a partial last bin is dropped. */
export function calculateBinMeans(values: readonly number[], maxBinCount: number): number[] {
  const binSize = Math.max(Math.ceil(values.length / maxBinCount), 1);
  return chunk(values, binSize)
    .filter((bin) => bin.length === binSize)
    .map(mean);
}
