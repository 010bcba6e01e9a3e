import { clamp, round } from 'es-toolkit';
import type { Athlete, Exercise, Mode, ProfileFit, Target } from '@/domain/entities';
import type { NumberRange } from '@/domain/fieldLimits';

export const LOAD_STEP_KG = 0.5;

export type LoadSource =
  | { type: 'manual' }
  | { type: 'suggested' }
  | { type: 'targetLoad' }
  | { type: 'targetSpeed'; speedMs: number }
  | { type: 'targetDecrement'; decrementPct: number }
  | { type: 'presetLoad' }
  | { type: 'presetBodyMass'; bodyMassPct: number; bodyMassKg: number }
  | { type: 'presetDecrement'; decrementPct: number }
  | { type: 'machineMinimum' };

/** `usableLoadKg` is the nearest load at which `requiredKg` would be within `limitKg`. */
export interface LoadRangeViolation {
  requiredKg: number;
  limitKg: number;
  usableLoadKg: number;
}

export type LoadProblem =
  | { type: 'missingBodyMass' }
  | { type: 'missingProfile' }
  | { type: 'unusableProfile' }
  | { type: 'targetSpeedTooHigh'; speedMs: number; v0: number }
  | ({ type: 'loadOutOfRange' } & LoadRangeViolation);

export type PlannedLoad =
  | { loadKg: number; source: LoadSource; problem: null }
  | { loadKg: null; source: null; problem: LoadProblem };

export interface LoadInput {
  athlete: Pick<Athlete, 'bodyMassKg'>;
  exercise: Pick<Exercise, 'mode' | 'category' | 'loadingMethod' | 'presetValue' | 'synchro'>;
  target: Pick<Target, 'targetLoadKg' | 'targetSpeedMs' | 'targetDecrementPct'> | null;
  profile: ProfileFit | null;
  /** The selected mode; the exercise's mode by default. */
  mode?: Mode;
  /** The stepper's value for this athlete, exercise and mode. */
  manualLoadKg?: number;
  /** The load suggested for the next run of a profile. */
  suggestedLoadKg?: number;
  /** The machine's range in `mode`. Without it the load is not checked against a machine. */
  loadRange?: NumberRange;
}

export interface VariableCurve {
  gainKgPerMps: number;
  thresholdSpeedMs: number;
}

type ProfileSource = Extract<LoadSource, { speedMs: number } | { decrementPct: number }>;

/** Rounds to the nearest 0.5 kg, halves upwards. */
export function roundLoad(loadKg: number): number {
  // The inner rounding removes floating-point error, which would move an exact half downwards.
  return Math.round(round(loadKg / LOAD_STEP_KG, 6)) * LOAD_STEP_KG;
}

export function calculateDecrementLoad(l0: number, decrementPct: number): number {
  return roundLoad((l0 * decrementPct) / 100);
}

/** Returns `base + gain × (speedMs − threshold)`, clamped to `loadRange`. */
export function calculateVariableLoad(
  curve: VariableCurve & { baseLoadKg: number },
  speedMs: number,
  loadRange: NumberRange,
): number {
  const loadKg = curve.baseLoadKg + curve.gainKgPerMps * (speedMs - curve.thresholdSpeedMs);
  return clamp(loadKg, loadRange.min, loadRange.max);
}

/** A profile is fitted to straight sprints against a constant load, and predicts nothing else. */
export function canProfilePrescribe(exercise: Pick<Exercise, 'mode' | 'category'>): boolean {
  return exercise.category === 'sprint' && exercise.mode === 'resisted';
}

/** Whether one of the two modes assists and the other resists. */
export function isLoadReversed(firstMode: Mode, secondMode: Mode): boolean {
  return (firstMode === 'assisted') !== (secondMode === 'assisted');
}

function acceptLoad(loadKg: number, source: LoadSource): PlannedLoad {
  return { loadKg: roundLoad(loadKg), source, problem: null };
}

function rejectLoad(problem: LoadProblem): PlannedLoad {
  return { loadKg: null, source: null, problem };
}

/** Returns the largest range within `range` whose ends are multiples of the load step. */
export function alignLoadRange({ min, max }: NumberRange): NumberRange {
  return {
    min: Math.ceil(min / LOAD_STEP_KG) * LOAD_STEP_KG,
    max: Math.floor(max / LOAD_STEP_KG) * LOAD_STEP_KG,
  };
}

function selectMinimumLoad({ loadRange }: LoadInput): PlannedLoad {
  return acceptLoad(loadRange ? alignLoadRange(loadRange).min : 0, { type: 'machineMinimum' });
}

/** A profile gives the total load on the athlete, which a synchro pair shares. */
function prescribeLoad({ profile, exercise }: LoadInput, source: ProfileSource): PlannedLoad {
  if (!profile) return rejectLoad({ type: 'missingProfile' });
  const { v0, l0, slope } = profile;
  if (l0 === null || slope <= 0) return rejectLoad({ type: 'unusableProfile' });
  const machineCount = exercise.synchro ? 2 : 1;
  if (source.type !== 'targetSpeed') {
    return acceptLoad(calculateDecrementLoad(l0 / machineCount, source.decrementPct), source);
  }
  return source.speedMs > v0
    ? rejectLoad({ type: 'targetSpeedTooHigh', speedMs: source.speedMs, v0 })
    : acceptLoad((v0 - source.speedMs) / slope / machineCount, source);
}

function selectTargetLoad(input: LoadInput): PlannedLoad | null {
  const { exercise, target } = input;
  if (!target) return null;
  const { targetLoadKg, targetSpeedMs: speedMs, targetDecrementPct: decrementPct } = target;
  if (targetLoadKg !== null) return acceptLoad(targetLoadKg, { type: 'targetLoad' });
  if (!canProfilePrescribe(exercise)) return null;
  if (speedMs !== null) return prescribeLoad(input, { type: 'targetSpeed', speedMs });
  if (decrementPct === null) return null;
  return prescribeLoad(input, { type: 'targetDecrement', decrementPct });
}

function selectPresetLoad(input: LoadInput): PlannedLoad {
  const { loadingMethod, presetValue } = input.exercise;
  const { bodyMassKg } = input.athlete;
  switch (loadingMethod) {
    case 'fixedKg':
    case 'variable':
      return acceptLoad(presetValue, { type: 'presetLoad' });
    case 'percentBW':
      if (bodyMassKg === null) return rejectLoad({ type: 'missingBodyMass' });
      return acceptLoad((bodyMassKg * presetValue) / 100, {
        type: 'presetBodyMass',
        bodyMassPct: presetValue,
        bodyMassKg,
      });
    case 'speedDecrement':
      return canProfilePrescribe(input.exercise)
        ? prescribeLoad(input, { type: 'presetDecrement', decrementPct: presetValue })
        : selectMinimumLoad(input);
  }
}

function selectLoad(input: LoadInput): PlannedLoad {
  const { exercise, mode = exercise.mode, manualLoadKg, suggestedLoadKg } = input;
  if (manualLoadKg !== undefined) return acceptLoad(manualLoadKg, { type: 'manual' });
  // A load that is safe as resistance can pull an athlete over as assistance.
  if (isLoadReversed(mode, exercise.mode)) return selectMinimumLoad(input);
  if (suggestedLoadKg !== undefined) return acceptLoad(suggestedLoadKg, { type: 'suggested' });
  const inputInMode = { ...input, exercise: { ...exercise, mode } };
  return selectTargetLoad(inputInMode) ?? selectPresetLoad(inputInMode);
}

/** Decides the load per machine. A load outside `loadRange` is a problem and is never clamped. */
export function calculateLoad(input: LoadInput): PlannedLoad {
  const load = selectLoad(input);
  if (load.problem || !input.loadRange) return load;
  const { min, max } = alignLoadRange(input.loadRange);
  const requiredKg = load.loadKg;
  const limitKg = clamp(requiredKg, min, max);
  if (limitKg === requiredKg) return load;
  return rejectLoad({ type: 'loadOutOfRange', requiredKg, limitKg, usableLoadKg: limitKg });
}
