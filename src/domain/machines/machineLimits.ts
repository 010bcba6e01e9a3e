import { intersection } from 'es-toolkit';
import type { Mode, Sample } from '@/domain/entities';
import type { NumberRange } from '@/domain/fieldLimits';
import type { MachineLimits } from './machine';

/** Returns the range of load magnitudes that `limits` allow in `mode`. */
export function getLoadRange(limits: MachineLimits, mode: Mode): NumberRange {
  return mode === 'assisted'
    ? { min: limits.minAssistanceKg, max: limits.maxAssistanceKg }
    : { min: limits.minLoadKg, max: limits.maxLoadKg };
}

/** Returns the limits that every machine satisfies, or null if `machineLimits` is empty. */
export function intersectLimits(machineLimits: MachineLimits[]): MachineLimits | null {
  if (machineLimits.length === 0) return null;
  return machineLimits.reduce((first, second) => ({
    supportedModes: intersection(first.supportedModes, second.supportedModes),
    minLoadKg: Math.max(first.minLoadKg, second.minLoadKg),
    maxLoadKg: Math.min(first.maxLoadKg, second.maxLoadKg),
    minAssistanceKg: Math.max(first.minAssistanceKg, second.minAssistanceKg),
    maxAssistanceKg: Math.min(first.maxAssistanceKg, second.maxAssistanceKg),
    maxSpeedMs: Math.min(first.maxSpeedMs, second.maxSpeedMs),
    maxForceN: Math.min(first.maxForceN, second.maxForceN),
    maxPowerW: Math.min(first.maxPowerW, second.maxPowerW),
  }));
}

/** Returns the samples whose speed, force and power are within the sensor maxima in magnitude. */
export function dropSpikes(samples: Sample[], limits: MachineLimits): Sample[] {
  return samples.filter(
    (sample) =>
      Math.abs(sample.speedMs) <= limits.maxSpeedMs &&
      Math.abs(sample.forceN) <= limits.maxForceN &&
      Math.abs(sample.powerW) <= limits.maxPowerW,
  );
}
