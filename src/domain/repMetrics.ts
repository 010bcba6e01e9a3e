import { round } from 'es-toolkit';
import { createSpeedTrace, type Motion, type Movement, trimToOnset } from './analysis/motion';
import { findPeak, findPeakMagnitude, integrateSeries } from './analysis/series';
import type { Category, Rep, Sample } from './entities';

interface RepMetrics extends Pick<Rep, 'peakSpeedMs' | 'peakForceN' | 'peakPowerW' | 'durationS'> {
  distanceM: number;
}

/** A sprint counts to its furthest point, so walking back adds nothing; others count every leg. */
function calculateDistance(motion: Motion, category: Category): number {
  if (category === 'sprint') return findPeakMagnitude(motion.positions);
  return integrateSeries(motion.rawSpeeds.map(Math.abs), motion.intervalS).at(-1) ?? 0;
}

/** Every metric is finite and non-negative for any number of `samples`. */
export function calculateRepMetrics(samples: readonly Sample[], movement: Movement): RepMetrics {
  const trace = createSpeedTrace(samples, movement);
  const motion = trimToOnset(trace);
  return {
    peakSpeedMs: round(findPeakMagnitude(trace.filteredSpeeds), 2),
    peakForceN: round(findPeak(samples.map((sample) => sample.forceN)), 1),
    peakPowerW: round(findPeakMagnitude(samples.map((sample) => sample.powerW))),
    durationS: round(Math.max(motion.positions.length - 1, 0) * motion.intervalS, 3),
    distanceM: round(calculateDistance(motion, movement.category), 2),
  };
}
