import { mean } from 'es-toolkit';
import type { Rep, Sample } from '@/domain/entities';
import { getTotalLoad } from '@/domain/profiles/profileDeviation';
import { createMotion } from './motion';
import { findPeak, resampleChannel } from './series';
import { fitSprintModel, type SprintModel } from './sprintModel';

export interface ForceVelocityProfile extends SprintModel {
  /** F0: the horizontal force at zero speed. */
  maxForceN: number;
  /** V0: the speed at zero horizontal force. */
  zeroForceSpeedMs: number;
  /** Pmax. */
  maxPowerW: number;
}

export type ForceVelocityFailure =
  'notResisted' | 'missingBodyMass' | 'heavyLoad' | 'noPlateau' | 'poorFit' | 'missingHeight';

type ForceVelocityResult =
  { profile: ForceVelocityProfile } | { profile: null; failure: ForceVelocityFailure };

interface Body {
  massKg: number;
  heightM: number;
}

export const MAX_LIGHT_LOAD_PCT = 15;

const MIN_ACCELERATION_TIME_S = 1.5;
const MIN_ACCELERATION_SAMPLE_COUNT = 10;
/** Below this fraction of the fitted maximum, the maximum is an extrapolation. */
const PLATEAU_FRACTION = 0.95;
/** Stride ripple alone leaves residuals of about 4% of the maximum speed. */
const MAX_RESIDUAL_FRACTION = 0.08;

const AIR_DENSITY_AT_25_C = (1.293 * 273) / (273 + 25);
const DRAG_COEFFICIENT = 0.9;

/** Returns `k` in `air resistance = k × speed²`. */
function calculateDragFactor({ massKg, heightM }: Body): number {
  const frontalArea = 0.2025 * heightM ** 0.725 * massKg ** 0.425 * 0.266;
  return 0.5 * AIR_DENSITY_AT_25_C * frontalArea * DRAG_COEFFICIENT;
}

/** Solves `F(v) = m × (vmax − v) / τ + k × v² + lineForceN` at zero speed and at zero force. */
function solveProfile(model: SprintModel, body: Body, lineForceN: number): ForceVelocityResult {
  const dragFactor = calculateDragFactor(body);
  const forcePerSpeed = body.massKg / model.timeConstantS;
  const maxForceN = forcePerSpeed * model.maxSpeedMs + lineForceN;
  const discriminant = forcePerSpeed ** 2 - 4 * dragFactor * maxForceN;
  if (discriminant < 0) return { profile: null, failure: 'poorFit' };
  const zeroForceSpeedMs = (forcePerSpeed - Math.sqrt(discriminant)) / (2 * dragFactor);
  const maxPowerW = (maxForceN * zeroForceSpeedMs) / 4;
  return { profile: { ...model, maxForceN, zeroForceSpeedMs, maxPowerW } };
}

/** Calculates a sprint's force-velocity profile by the method of Samozino and Morin. */
export function calculateForceVelocity(
  samples: readonly Sample[],
  rep: Pick<Rep, 'direction' | 'mode' | 'loadKg' | 'machineIds' | 'bodyMassKg'>,
  heightCm: number | null,
): ForceVelocityResult {
  if (rep.mode !== 'resisted') return { profile: null, failure: 'notResisted' };
  if (rep.bodyMassKg === null) return { profile: null, failure: 'missingBodyMass' };
  if (getTotalLoad(rep) > (rep.bodyMassKg * MAX_LIGHT_LOAD_PCT) / 100) {
    return { profile: null, failure: 'heavyLoad' };
  }

  const motion = createMotion(samples, { category: 'sprint', direction: rep.direction });
  const peakSpeedMs = findPeak(motion.filteredSpeeds);
  const sampleCount = motion.filteredSpeeds.indexOf(peakSpeedMs) + 1;
  if (
    sampleCount < MIN_ACCELERATION_SAMPLE_COUNT ||
    sampleCount * motion.intervalS < MIN_ACCELERATION_TIME_S
  ) {
    return { profile: null, failure: 'noPlateau' };
  }
  const model = fitSprintModel(motion.rawSpeeds.slice(0, sampleCount), motion.intervalS);
  if (model.residualSpeedMs > MAX_RESIDUAL_FRACTION * peakSpeedMs) {
    return { profile: null, failure: 'poorFit' };
  }
  if (peakSpeedMs < PLATEAU_FRACTION * model.maxSpeedMs) {
    return { profile: null, failure: 'noPlateau' };
  }

  // Checked last, so that the coach is asked for a height only when it would give a profile.
  if (heightCm === null) return { profile: null, failure: 'missingHeight' };
  const { onsetIndex } = motion;
  const lineForces = resampleChannel(samples, 'forceN').slice(onsetIndex, onsetIndex + sampleCount);
  return solveProfile(model, { massKg: rep.bodyMassKg, heightM: heightCm / 100 }, mean(lineForces));
}
