import { isEqual, omit } from 'es-toolkit';
import {
  type Category,
  type Direction,
  DIRECTIONS,
  type Exercise,
  type LoadingMethod,
  type MachineType,
  type Mode,
  type SyncedRecord,
} from '@/domain/entities';
import { canProfilePrescribe } from '@/domain/training/load';

export type ExerciseFields = Omit<Exercise, keyof SyncedRecord>;

/** The enum fields of an exercise. Each one restricts those after it. */
export type ExerciseSelection = Pick<
  Exercise,
  'machineType' | 'category' | 'mode' | 'direction' | 'loadingMethod'
>;

/** The allowed values of a field; the first is its default. */
type Options<T> = readonly [T, ...T[]];

export const CATEGORIES_BY_MACHINE_TYPE: Record<MachineType, Options<Category>> = {
  sprint: ['sprint', 'changeOfDirection'],
  strength: ['strength'],
};

export const MODES_BY_CATEGORY: Record<Category, Options<Mode>> = {
  sprint: ['resisted', 'assisted', 'variable'],
  changeOfDirection: ['resisted', 'assisted'],
  strength: ['isotonic', 'isokinetic', 'variable'],
};

/** The line only pulls: it assists toward the machine and resists away from it. */
export function listDirections(category: Category, mode: Mode): Options<Direction> {
  if (mode === 'assisted') return ['toward'];
  return category === 'changeOfDirection' ? DIRECTIONS : ['away'];
}

export function listLoadingMethods(category: Category, mode: Mode): Options<LoadingMethod> {
  if (mode === 'variable') return ['variable'];
  return canProfilePrescribe({ category, mode })
    ? ['fixedKg', 'percentBW', 'speedDecrement']
    : ['fixedKg', 'percentBW'];
}

function selectOption<T>(options: Options<T>, value: T): T {
  return options.includes(value) ? value : options[0];
}

/** Replaces each value that an earlier field rules out with that field's default. */
export function resolveSelection(selection: ExerciseSelection): ExerciseSelection {
  const { machineType } = selection;
  const category = selectOption(CATEGORIES_BY_MACHINE_TYPE[machineType], selection.category);
  const mode = selectOption(MODES_BY_CATEGORY[category], selection.mode);
  return {
    machineType,
    category,
    mode,
    direction: selectOption(listDirections(category, mode), selection.direction),
    loadingMethod: selectOption(listLoadingMethods(category, mode), selection.loadingMethod),
  };
}

/**
 * Returns only the edited part, so that saving keeps a pulled edit of the other part. The settings
 * are one part: merged field by field, a percentage could end up as kilograms.
 */
export function getExerciseChanges(
  exercise: Exercise,
  { name, ...settings }: ExerciseFields,
): Partial<ExerciseFields> {
  const hasSameSettings = isEqual(settings, omit(exercise, ['id', 'updatedAt', 'name']));
  return { ...(name !== exercise.name && { name }), ...(!hasSameSettings && settings) };
}
