import type { Sample } from '@/domain/entities';

interface TraceOptions {
  durationS: number;
  sampleRateHz?: number;
  forceN?: number;
}

export function createTrace(
  getSpeed: (timeS: number) => number,
  { durationS, sampleRateHz = 333, forceN = 0 }: TraceOptions,
): Sample[] {
  return Array.from({ length: Math.round(durationS * sampleRateHz) + 1 }, (_, index) => {
    const timeS = index / sampleRateHz;
    const speedMs = getSpeed(timeS);
    return { timeS, speedMs, forceN, powerW: forceN * speedMs };
  });
}

/** A sprint from rest: an exponential rise with a ripple of `rippleFraction` at 4.3 strides/s. */
export function createSprintTrace({
  maxSpeedMs = 9,
  timeConstantS = 1.2,
  rippleFraction = 0,
  durationS = 8,
  sampleRateHz = 333,
  forceN = 0,
} = {}): Sample[] {
  return createTrace(
    (timeS) =>
      maxSpeedMs *
      (1 - Math.exp(-timeS / timeConstantS)) *
      (1 + rippleFraction * Math.sin(2 * Math.PI * 4.3 * timeS)),
    { durationS, sampleRateHz, forceN },
  );
}

/** A half sine of speed that covers `distanceM`, which is negative towards the machine. */
export function createLegTrace(distanceM: number, durationS: number, forceN = 0): Sample[] {
  const peakSpeedMs = (Math.PI * distanceM) / (2 * durationS);
  const options = { durationS, forceN };
  return createTrace((timeS) => peakSpeedMs * Math.sin((Math.PI * timeS) / durationS), options);
}

export function createRestTrace(durationS: number): Sample[] {
  return createTrace(() => 0, { durationS });
}

export function concatTraces(...traces: Sample[][]): Sample[] {
  return traces.reduce((joined, trace) => {
    const offsetS = joined.at(-1)?.timeS ?? 0;
    const shifted = trace.map((sample) => ({ ...sample, timeS: sample.timeS + offsetS }));
    return joined.concat(shifted.slice(1));
  });
}

export function negateSpeeds(samples: Sample[]): Sample[] {
  return samples.map((sample) => ({ ...sample, speedMs: -sample.speedMs, powerW: -sample.powerW }));
}
