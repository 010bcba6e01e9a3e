import type { Direction } from '@/domain/entities';
import {
  calculateAppliedLoad,
  calculateLineForce,
  DIRECTION_SIGNS,
  type LineState,
  type RunConditions,
  SAMPLE_INTERVAL_S,
  samplePhase,
} from './physics';

// Jest resolves globals slowly, and these run for every sample.
const { exp, max, min, PI, sin } = Math;

const DEFAULT_DISTANCE_M = 30;
const TIME_CONSTANT_S = 1.1;
const BRAKING_MPS2 = 7;
const BRAKING_RAMP_M = 4;
const MIN_TOP_SPEED_MS = 1.2;
/** Assistance adds this fraction of the speed that an equal resistance removes. */
const ASSISTANCE_EFFICIENCY = 0.6;
const STRIDE_FREQUENCY_HZ = 4.1;
const STRIDE_SPEED_RIPPLE_MS = 0.17;
const STRIDE_ACCELERATION_RIPPLE_MPS2 = 1.2;
const LINE_STRETCH_TIME_S = 0.06;
const WALKING_SPEED_MS = 0.55;

interface Leg {
  direction: Direction;
  isAssisted: boolean;
  /** Whether the athlete brakes before the distance, to turn there, or runs through it. */
  endsInTurn: boolean;
}

function calculateTopSpeed({ athlete, settings }: RunConditions, leg: Leg, loadKg: number): number {
  const loadEffect = ((leg.isAssisted ? ASSISTANCE_EFFICIENCY : -1) * loadKg) / athlete.l0;
  const topSpeedMs = max(athlete.v0 * (1 + loadEffect), MIN_TOP_SPEED_MS);
  return min(topSpeedMs, settings.maxSpeedMs ?? topSpeedMs);
}

/** Integrates `dv/dt = (vmax − v) / τ`, which at a constant load gives `vmax × (1 − e^(−t/τ))`. */
function simulateLeg(conditions: RunConditions, leg: Leg): LineState[] {
  const distanceM = conditions.settings.distanceM ?? DEFAULT_DISTANCE_M;
  const states: LineState[] = [];
  let speedMs = 0;
  let positionM = 0;

  function advanceState(loadKg: number, accelerationMps2: number): void {
    const timeS = states.length * SAMPLE_INTERVAL_S;
    const ripple = sin(2 * PI * STRIDE_FREQUENCY_HZ * timeS) * min(1, speedMs / 1.5);
    const tautness = 1 - exp(-timeS / LINE_STRETCH_TIME_S);
    // The motor, not the athlete, turns the drum when it reels in or slows down.
    const drumAcceleration = leg.isAssisted ? 0 : max(0, accelerationMps2) * tautness;
    states.push({
      speedMs: DIRECTION_SIGNS[leg.direction] * (speedMs + ripple * STRIDE_SPEED_RIPPLE_MS),
      forceN: calculateLineForce(
        loadKg,
        drumAcceleration + ripple * STRIDE_ACCELERATION_RIPPLE_MPS2,
      ),
    });
    positionM += speedMs * SAMPLE_INTERVAL_S;
    speedMs += accelerationMps2 * SAMPLE_INTERVAL_S;
  }

  const getBrakingDistance = (): number => (leg.endsInTurn ? speedMs ** 2 / (2 * BRAKING_MPS2) : 0);
  while (positionM + getBrakingDistance() < distanceM) {
    const loadKg = calculateAppliedLoad(conditions, speedMs);
    advanceState(loadKg, (calculateTopSpeed(conditions, leg, loadKg) - speedMs) / TIME_CONSTANT_S);
  }
  const hasAssistanceEnded = leg.isAssisted && !leg.endsInTurn;
  while (speedMs > 0) {
    // Sudden braking at top speed would ring in the low-pass filter and raise the peak speed.
    const effort = leg.endsInTurn ? 1 : min(1, 0.1 + (positionM - distanceM) / BRAKING_RAMP_M);
    const loadKg = hasAssistanceEnded ? 0 : calculateAppliedLoad(conditions, speedMs);
    advanceState(loadKg, -effort * BRAKING_MPS2);
  }
  return states;
}

export function simulateSprint(conditions: RunConditions): LineState[] {
  const { direction, mode } = conditions.settings;
  return simulateLeg(conditions, { direction, isAssisted: mode === 'assisted', endsInTurn: false });
}

/** Runs the set distance, turns and runs back. The line assists the leg toward the machine. */
export function simulateChangeOfDirection(conditions: RunConditions): LineState[] {
  const directions: Direction[] =
    conditions.settings.direction === 'away' ? ['away', 'toward'] : ['toward', 'away'];
  return directions.flatMap((direction, index) =>
    simulateLeg(conditions, {
      direction,
      isAssisted: direction === 'toward',
      endsInTurn: index === 0,
    }),
  );
}

/** A 3 s walk to the start line and a 1 s pause on it. */
export function simulateWalk({ settings }: RunConditions): LineState[] {
  const forceN = calculateLineForce(settings.loadKg, 0);
  const peakSpeedMs = DIRECTION_SIGNS[settings.direction] * WALKING_SPEED_MS;
  return [
    ...samplePhase(3, (progress) => ({
      forceN,
      speedMs: peakSpeedMs * min(1, 3 * sin(PI * progress)),
    })),
    ...samplePhase(1, () => ({ forceN, speedMs: 0 })),
  ];
}
