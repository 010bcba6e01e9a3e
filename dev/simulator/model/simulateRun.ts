import type { Category, Sample } from '@/domain/entities';
import { calculateRepMetrics } from '@/domain/repMetrics';
import {
  type AthleteModel,
  type LineState,
  type RunConditions,
  SAMPLE_INTERVAL_S,
} from './physics';
import { createRandom, drawNoise } from './random';
import { simulateChangeOfDirection, simulateSprint, simulateWalk } from './running';
import { simulateStrengthSet } from './strength';

export const DEFAULT_ATHLETE: AthleteModel = { v0: 8.9, l0: 55 };

const RUN_VARIATION = 0.012;
const SPEED_NOISE_MS = 0.012;
const FORCE_NOISE_N = 0.5;

const MODELS: Record<Category, (conditions: RunConditions) => LineState[]> = {
  sprint: simulateSprint,
  changeOfDirection: simulateChangeOfDirection,
  strength: simulateStrengthSet,
};

export interface RunOptions {
  /** The filtered peak speed that the run must have. */
  peakSpeedMs?: number;
  /** Whether the recording begins with a slow walk to the start line. */
  startsWithWalk?: boolean;
  /** Ends the recording after this many samples. */
  sampleCount?: number;
}

function scaleSpeed(samples: Sample[], factor: number): Sample[] {
  return samples.map(({ timeS, speedMs, forceN, powerW }) => ({
    timeS,
    speedMs: speedMs * factor,
    forceN,
    powerW: powerW * factor,
  }));
}

/** The metric is rounded to 0.01 m/s. Its filter is linear, so a magnified trace gives more digits. */
function measureExactPeakSpeed(samples: Sample[], { settings }: RunConditions): number {
  const magnification = 1000;
  return (
    calculateRepMetrics(scaleSpeed(samples, magnification), settings).peakSpeedMs / magnification
  );
}

/** Returns the samples of one rep. Equal arguments give equal samples. */
export function simulateRun(
  conditions: RunConditions,
  seed: number,
  { peakSpeedMs, startsWithWalk = false, sampleCount }: RunOptions = {},
): Sample[] {
  const random = createRandom(seed);
  const { athlete, settings } = conditions;
  const v0 = athlete.v0 * (1 + drawNoise(random, RUN_VARIATION));
  const l0 = athlete.l0 * (1 + drawNoise(random, RUN_VARIATION));
  const states = MODELS[settings.category]({ ...conditions, athlete: { v0, l0 } });
  const walkStates = startsWithWalk ? simulateWalk(conditions) : [];

  const samples = walkStates.concat(states).map((state, index): Sample => {
    const speedMs = state.speedMs + drawNoise(random, SPEED_NOISE_MS);
    const noisyForceN = state.forceN + drawNoise(random, FORCE_NOISE_N);
    // A line cannot push.
    const forceN = noisyForceN > 0 ? noisyForceN : 0;
    return { timeS: index * SAMPLE_INTERVAL_S, speedMs, forceN, powerW: forceN * speedMs };
  });
  if (peakSpeedMs === undefined) return samples.slice(0, sampleCount);
  const factor = peakSpeedMs / measureExactPeakSpeed(samples, conditions);
  return scaleSpeed(samples, factor).slice(0, sampleCount);
}
