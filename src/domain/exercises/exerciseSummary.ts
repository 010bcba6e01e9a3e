import { round } from 'es-toolkit';
import { MODE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';
import type { Units } from '@/domain/units';
import type { ExerciseFields } from './exerciseRules';

/** Returns "8.0 kg", "10% of body weight", "50% decrement" or "8.0 kg at 5.00 m/s". */
export function formatPreset(exercise: ExerciseFields, { load, speed }: Units): string {
  const { presetValue, thresholdSpeedMs } = exercise;
  switch (exercise.loadingMethod) {
    case 'fixedKg':
      return load.formatValue(presetValue);
    case 'percentBW':
      return `${round(presetValue, 1)}% of body weight`;
    case 'speedDecrement':
      return `${round(presetValue, 1)}% decrement`;
    case 'variable':
      return `${load.formatValue(presetValue)} at ${speed.formatValue(thresholdSpeedMs ?? 0)}`;
  }
}

/** Returns "30 m", "6 reps" or, as `distanceM` is one leg of a change of direction, "2 × 5 m". */
export function formatVolume(
  { category, distanceM, reps }: ExerciseFields,
  units: Units,
): string | null {
  if (distanceM === null) return reps === null ? null : formatCount(reps, 'rep');
  const distance = units.distance.formatValue(distanceM);
  return category === 'changeOfDirection' ? `2 × ${distance}` : distance;
}

/** Returns "Resisted · 30 m · 10% of body weight". */
export function formatExerciseSummary(exercise: ExerciseFields, units: Units): string {
  return joinDetails([
    MODE_LABELS[exercise.mode],
    formatVolume(exercise, units),
    formatPreset(exercise, units),
    exercise.synchro && 'Synchro',
  ]);
}
