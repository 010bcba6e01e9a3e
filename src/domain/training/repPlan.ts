import { clamp } from 'es-toolkit';
import type { Direction, Exercise, Mode } from '@/domain/entities';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import { getLoadRange } from '@/domain/machines/machineLimits';
import { findSettingsViolation, requiresSpeedLimit } from '@/domain/machines/machineSettings';
import {
  alignLoadRange,
  calculateLoad,
  isLoadReversed,
  type LoadInput,
  type LoadProblem,
  type LoadRangeViolation,
  type PlannedLoad,
  roundLoad,
  type VariableCurve,
} from './load';

/** An assisted speed limit above this multiple of the athlete's v0 needs a confirmation. */
const OVERSPEED_RATIO = 1.1;

export type PlanProblem =
  | LoadProblem
  | ({ type: 'eccentricLoadOutOfRange' } & LoadRangeViolation)
  | { type: 'unsupportedMode'; mode: Mode }
  | { type: 'missingDistance' }
  | { type: 'missingSpeedLimit' }
  | { type: 'speedLimitTooHigh'; speedLimitMs: number; maxSpeedMs: number }
  | { type: 'unconfirmedSpeedLimit'; speedLimitMs: number; v0: number }
  | { type: 'missingVariableCurve' }
  | { type: 'invalidExercise' };

export interface RepPlanInput extends Omit<LoadInput, 'loadRange'> {
  exercise: Exercise;
  mode: Mode;
  /** Null while no machine is connected. */
  limits: MachineLimits | null;
  manualSpeedLimitMs?: number;
  /** The speed limit that the coach has confirmed for this athlete. */
  confirmedSpeedLimitMs?: number;
  manualVariableCurve?: VariableCurve;
}

interface ModeParameters {
  speedLimitMs: number | null;
  variableCurve: VariableCurve | null;
}

interface RepPlan extends ModeParameters {
  load: PlannedLoad;
  problem: PlanProblem | null;
  /** What Arm sends. Null if there is a `problem` or no machine. */
  settings: MachineSettings | null;
}

/** An exercise's speed limit applies only in the exercise's own mode. */
function selectSpeedLimit({ exercise, mode, manualSpeedLimitMs }: RepPlanInput): number | null {
  if (!requiresSpeedLimit(mode)) return null;
  return manualSpeedLimitMs ?? (mode === exercise.mode ? exercise.maxSpeedMs : null);
}

function selectVariableCurve(input: RepPlanInput): VariableCurve | null {
  if (input.mode !== 'variable') return null;
  if (input.manualVariableCurve) return input.manualVariableCurve;
  const { variableGainKgPerMps: gainKgPerMps, thresholdSpeedMs } = input.exercise;
  if (gainKgPerMps === null || thresholdSpeedMs === null) return null;
  return { gainKgPerMps, thresholdSpeedMs };
}

/** The line only pulls, so switching between resisting and assisting reverses the run. */
function selectDirection({ exercise, mode }: RepPlanInput): Direction {
  if (!isLoadReversed(mode, exercise.mode)) return exercise.direction;
  return mode === 'assisted' ? 'toward' : 'away';
}

function getEccentricRatio({ exercise, mode }: RepPlanInput): number {
  return isLoadReversed(mode, exercise.mode) ? 1 : (exercise.eccentricLoadPct ?? 100) / 100;
}

function buildSettings(
  input: RepPlanInput,
  loadKg: number,
  { speedLimitMs, variableCurve }: ModeParameters,
): MachineSettings {
  return {
    mode: input.mode,
    category: input.exercise.category,
    direction: selectDirection(input),
    loadKg,
    eccentricLoadKg: roundLoad(loadKg * getEccentricRatio(input)),
    maxSpeedMs: speedLimitMs,
    variableGainKgPerMps: variableCurve?.gainKgPerMps ?? null,
    thresholdSpeedMs: variableCurve?.thresholdSpeedMs ?? null,
    distanceM: input.exercise.distanceM,
    reps: input.exercise.reps,
  };
}

function findParameterProblem(
  { exercise, mode, limits, profile, confirmedSpeedLimitMs }: RepPlanInput,
  { speedLimitMs, variableCurve }: ModeParameters,
): PlanProblem | null {
  if (limits && !limits.supportedModes.includes(mode)) return { type: 'unsupportedMode', mode };
  if (mode === 'variable' && !variableCurve) return { type: 'missingVariableCurve' };
  if (mode === 'assisted' && exercise.distanceM === null) return { type: 'missingDistance' };
  if (!requiresSpeedLimit(mode)) return null;
  if (speedLimitMs === null) return { type: 'missingSpeedLimit' };
  if (limits && speedLimitMs > limits.maxSpeedMs) {
    return { type: 'speedLimitTooHigh', speedLimitMs, maxSpeedMs: limits.maxSpeedMs };
  }
  const isOverspeed = mode === 'assisted' && profile && speedLimitMs > profile.v0 * OVERSPEED_RATIO;
  return isOverspeed && speedLimitMs !== confirmedSpeedLimitMs
    ? { type: 'unconfirmedSpeedLimit', speedLimitMs, v0: profile.v0 }
    : null;
}

function findSettingsProblem(
  input: RepPlanInput,
  settings: MachineSettings,
  limits: MachineLimits,
): PlanProblem | null {
  const { min, max } = alignLoadRange(getLoadRange(limits, settings.mode));
  const requiredKg = settings.eccentricLoadKg;
  const limitKg = clamp(requiredKg, min, max);
  if (limitKg !== requiredKg) {
    const ratio = getEccentricRatio(input);
    const usableRange = alignLoadRange({ min: min / ratio, max: max / ratio });
    const usableLoadKg = clamp(settings.loadKg, usableRange.min, usableRange.max);
    return { type: 'eccentricLoadOutOfRange', requiredKg, limitKg, usableLoadKg };
  }
  return findSettingsViolation(settings, limits) === null ? null : { type: 'invalidExercise' };
}

/** Decides the complete machine settings of the next rep, or the problem that prevents it. */
export function planRep(input: RepPlanInput): RepPlan {
  const { limits, mode } = input;
  const loadRange = limits ? getLoadRange(limits, mode) : undefined;
  const load = calculateLoad({ ...input, loadRange });
  const parameters = {
    speedLimitMs: selectSpeedLimit(input),
    variableCurve: selectVariableCurve(input),
  };
  const inputProblem = load.problem ?? findParameterProblem(input, parameters);
  if (load.problem || inputProblem || !limits) {
    return { ...parameters, load, problem: inputProblem, settings: null };
  }
  const settings = buildSettings(input, load.loadKg, parameters);
  const problem = findSettingsProblem(input, settings, limits);
  return { ...parameters, load, problem, settings: problem ? null : settings };
}
