import { meanBy, range } from 'es-toolkit';
import {
  calculateAppliedLoad,
  calculateLineForce,
  DIRECTION_SIGNS,
  type LineState,
  type RunConditions,
  samplePhase,
} from './physics';

const DEFAULT_REPETITION_COUNT = 5;
const RANGE_OF_MOTION_M = 0.6;
const UNLOADED_SPEED_MS = 1.9;
const MIN_SPEED_MS = 0.3;
const ECCENTRIC_SPEED_MS = 0.9;
const FATIGUE_PER_REPETITION = 0.035;
/** The heaviest load that an athlete lifts, as a multiple of their zero-speed sprint load. */
const MAX_LIFT_PER_L0 = 2.2;
const PAUSE_S = 0.25;

interface Stroke {
  /** The signed speed that the stroke would peak at without a speed limit. */
  peakSpeedMs: number;
  speedLimitMs: number | null;
  getLoadKg: (speedMs: number, progress: number) => number;
}

/** A half sine of speed over the range of motion, flattened at the speed limit. */
function simulateStroke({ peakSpeedMs, speedLimitMs, getLoadKg }: Stroke): LineState[] {
  const getSpeed = (progress: number): number =>
    Math.min(Math.abs(peakSpeedMs) * Math.sin(Math.PI * progress), speedLimitMs ?? Infinity);
  const step = 0.01;
  const meanSpeedMs = meanBy(range(1 / step), (index) => getSpeed(index * step));
  const durationS = RANGE_OF_MOTION_M / meanSpeedMs;

  return samplePhase(durationS, (progress) => {
    const speedMs = getSpeed(progress);
    const accelerationMps2 = (getSpeed(progress + step) - speedMs) / (step * durationS);
    return {
      speedMs: Math.sign(peakSpeedMs) * speedMs,
      forceN: calculateLineForce(getLoadKg(speedMs, progress), accelerationMps2),
    };
  });
}

function simulateRepetition(conditions: RunConditions, repetitionIndex: number): LineState[] {
  const { settings, athlete } = conditions;
  const sign = DIRECTION_SIGNS[settings.direction];
  const effort = (1 - FATIGUE_PER_REPETITION) ** repetitionIndex;
  const maxLiftKg = athlete.l0 * MAX_LIFT_PER_L0;
  const liftSpeedMs = UNLOADED_SPEED_MS * (1 - settings.loadKg / maxLiftKg) * effort;

  /** In isokinetic mode the machine matches whatever force the athlete has left at that speed. */
  function getConcentricLoad(speedMs: number, progress: number): number {
    const loadKg = calculateAppliedLoad(conditions, speedMs);
    if (settings.mode !== 'isokinetic') return loadKg;
    const availableKg = maxLiftKg * (1 - speedMs / UNLOADED_SPEED_MS) * effort;
    return loadKg + Math.max(0, availableKg - loadKg) * Math.sin(Math.PI * progress);
  }

  const pause = samplePhase(PAUSE_S, () => ({
    speedMs: 0,
    forceN: calculateLineForce(settings.loadKg, 0),
  }));
  const concentricStroke = simulateStroke({
    peakSpeedMs: sign * Math.max(liftSpeedMs, MIN_SPEED_MS),
    speedLimitMs: settings.maxSpeedMs,
    getLoadKg: getConcentricLoad,
  });
  const eccentricStroke = simulateStroke({
    peakSpeedMs: -sign * Math.min(ECCENTRIC_SPEED_MS, 0.85 * Math.max(liftSpeedMs, MIN_SPEED_MS)),
    speedLimitMs: settings.maxSpeedMs,
    getLoadKg: () => settings.eccentricLoadKg,
  });
  return [...concentricStroke, ...pause, ...eccentricStroke, ...pause];
}

export function simulateStrengthSet(conditions: RunConditions): LineState[] {
  const repetitionCount = conditions.settings.reps ?? DEFAULT_REPETITION_COUNT;
  return range(repetitionCount).flatMap((index) => simulateRepetition(conditions, index));
}
