import { compact, pick, round } from 'es-toolkit';
import { z } from 'zod';
import type { Athlete, Exercise, Profile, Target } from '@/domain/entities';
import { FIELD_LIMITS } from '@/domain/fieldLimits';
import { createOptionalNumberSchema, formatFieldNumber } from '@/domain/fieldSchemas';
import { findTarget } from '@/domain/training/findTarget';
import { canProfilePrescribe } from '@/domain/training/load';
import type { Units } from '@/domain/units';

export type TargetValues = Pick<Target, 'targetSpeedMs' | 'targetLoadKg' | 'targetDecrementPct'>;

/** An athlete's target in one exercise, with everything that `calculateLoad` needs. */
export interface ExerciseTarget {
  athlete: Athlete;
  profile: Profile | null;
  exercise: Exercise;
  target: TargetValues | null;
}

/** The value of a target that decides the load. */
export type TargetMethod = 'speed' | 'load' | 'decrement';

type TargetFormValues = Record<keyof TargetValues, string> & { method: TargetMethod };

export const CLEARED_TARGET: TargetValues = {
  targetSpeedMs: null,
  targetLoadKg: null,
  targetDecrementPct: null,
};

/** Beside a target load, a target speed is a goal and does not change the load. */
export const TARGET_METHOD_FIELDS: Record<TargetMethod, (keyof TargetValues)[]> = {
  speed: ['targetSpeedMs'],
  load: ['targetLoadKg', 'targetSpeedMs'],
  decrement: ['targetDecrementPct'],
};

/** Pairs each of `exercises` with its target. Targets of deleted exercises are left out. */
export function listExerciseTargets(
  owner: Pick<ExerciseTarget, 'athlete' | 'profile'>,
  exercises: Exercise[],
  targets: Target[],
): ExerciseTarget[] {
  return exercises.map((exercise) => ({
    ...owner,
    exercise,
    target: findTarget(targets, owner.athlete.id, exercise),
  }));
}

function getTargetMethod(target: TargetValues, exercise: Exercise): TargetMethod {
  if (target.targetLoadKg !== null || !canProfilePrescribe(exercise)) return 'load';
  return target.targetSpeedMs === null && target.targetDecrementPct !== null
    ? 'decrement'
    : 'speed';
}

export function createTargetFormValues(
  target: TargetValues,
  exercise: Exercise,
  units: Units,
): TargetFormValues {
  return {
    method: getTargetMethod(target, exercise),
    targetSpeedMs: formatFieldNumber(target.targetSpeedMs, units.speed),
    targetLoadKg: formatFieldNumber(target.targetLoadKg, units.load),
    targetDecrementPct: formatFieldNumber(target.targetDecrementPct),
  };
}

/** Parses the fields of the selected method. Text left in the other fields gives null. */
export function createTargetFormSchema(units: Units): z.ZodType<TargetValues, TargetFormValues> {
  const { targetSpeedMs, targetLoadKg, targetDecrementPct } = FIELD_LIMITS;
  const blankFields = { targetSpeedMs: '', targetLoadKg: '', targetDecrementPct: '' };
  return z
    .custom<TargetFormValues>()
    .transform((values) => ({
      ...blankFields,
      ...pick<Partial<TargetFormValues>, keyof TargetValues>(
        values,
        TARGET_METHOD_FIELDS[values.method],
      ),
    }))
    .pipe(
      z.object({
        targetSpeedMs: createOptionalNumberSchema({ range: targetSpeedMs, unit: units.speed }),
        targetLoadKg: createOptionalNumberSchema({ range: targetLoadKg, unit: units.load }),
        targetDecrementPct: createOptionalNumberSchema({ range: targetDecrementPct }),
      }),
    );
}

/** Returns "7.70 m/s", "12.0 kg", "7.70 m/s at 12.0 kg" or "50% decrement". */
export function formatTarget(target: TargetValues, units: Units): string {
  const { targetSpeedMs, targetLoadKg, targetDecrementPct } = target;
  const parts = compact([
    targetSpeedMs !== null && units.speed.formatValue(targetSpeedMs),
    targetLoadKg !== null && units.load.formatValue(targetLoadKg),
  ]);
  return parts.length > 0 ? parts.join(' at ') : `${round(targetDecrementPct ?? 0, 1)}% decrement`;
}
