import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { LoadingMethod } from '@/domain/entities';
import { FIELD_LIMITS } from '@/domain/fieldLimits';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  formatFieldNumber,
  nameSchema,
  type NumberFieldRules,
} from '@/domain/fieldSchemas';
import { requiresSpeedLimit } from '@/domain/machines/machineSettings';
import { isLoadReversed } from '@/domain/training/load';
import type { Units } from '@/domain/units';
import { type ExerciseFields, type ExerciseSelection, resolveSelection } from './exerciseRules';

export type NumberFieldName = Exclude<
  keyof ExerciseFields,
  keyof ExerciseSelection | 'name' | 'synchro'
>;

export interface ExerciseFormValues extends ExerciseSelection, Record<NumberFieldName, string> {
  name: string;
  synchro: boolean;
}

interface NumberField extends NumberFieldRules {
  /** A field that does not apply is hidden and stored as null. */
  isApplicable: boolean;
  isOptional?: boolean;
}

function getPresetRules(loadingMethod: LoadingMethod, units: Units): NumberFieldRules {
  if (loadingMethod === 'speedDecrement') return { range: FIELD_LIMITS.targetDecrementPct };
  return {
    range: FIELD_LIMITS.presetValue,
    unit: loadingMethod === 'percentBW' ? undefined : units.load,
  };
}

export function createGainUnit({ load, speed }: Units): NumberFieldRules['unit'] {
  return {
    symbol: `${load.symbol} per ${speed.symbol}`,
    fromSi: (gain) => load.fromSi(gain) / speed.fromSi(1),
    toSi: (gain) => load.toSi(gain) / speed.toSi(1),
  };
}

export function getNumberFields(
  { category, mode, loadingMethod }: ExerciseSelection,
  units: Units,
): Record<NumberFieldName, NumberField> {
  const isStrength = category === 'strength';
  const isVariable = mode === 'variable';
  const fields = {
    presetValue: { ...getPresetRules(loadingMethod, units), isApplicable: true },
    distanceM: { unit: units.distance, isApplicable: !isStrength },
    reps: { isInteger: true, isApplicable: isStrength },
    maxSpeedMs: { unit: units.speed, isApplicable: requiresSpeedLimit(mode) },
    eccentricLoadPct: { isOptional: true, isApplicable: isStrength },
    variableGainKgPerMps: { unit: createGainUnit(units), isApplicable: isVariable },
    thresholdSpeedMs: { unit: units.speed, isApplicable: isVariable },
  };
  return mapValues(fields, (field, name) => ({ range: FIELD_LIMITS[name], ...field }));
}

function createFieldSchema(field: NumberField): z.ZodType<number | null, string> {
  return field.isOptional ? createOptionalNumberSchema(field) : createNumberSchema(field);
}

export function createFormValues(exercise: ExerciseFields, units: Units): ExerciseFormValues {
  return {
    ...resolveSelection(exercise),
    ...mapValues(getNumberFields(exercise, units), ({ unit }, name) =>
      formatFieldNumber(exercise[name], unit),
    ),
    name: exercise.name,
    synchro: exercise.synchro,
  };
}

/** Returns each number field's SI value for a live preview; null while its text is invalid. */
export function parseValidNumbers(
  values: ExerciseFormValues,
  units: Units,
): Record<NumberFieldName, number | null> {
  return mapValues(
    getNumberFields(values, units),
    (field, name) => createFieldSchema(field).safeParse(values[name]).data ?? null,
  );
}

/** Applies a picker's `change`, and clears each number whose meaning it alters. */
export function changeSelection(
  values: ExerciseFormValues,
  change: Partial<ExerciseSelection>,
): ExerciseFormValues {
  const selection = resolveSelection({ ...values, ...change });
  // 50% must not become 50 kg, nor 20 kg of resistance 20 kg of assistance.
  const keepsPreset =
    selection.loadingMethod === values.loadingMethod &&
    !isLoadReversed(selection.mode, values.mode);
  return {
    ...values,
    ...selection,
    presetValue: keepsPreset ? values.presetValue : '',
    maxSpeedMs: selection.mode === values.mode ? values.maxSpeedMs : '',
  };
}

/** Parses the form that was opened with `initialExercise` to SI values. */
export function createExerciseSchema(
  initialExercise: ExerciseFields,
  units: Units,
): z.ZodType<ExerciseFields, ExerciseFormValues> {
  const initialValues = createFormValues(initialExercise, units);
  return z.custom<ExerciseFormValues>().transform((values, context) => {
    const selection = resolveSelection(values);

    function parseField<T>(name: NumberFieldName | 'name', schema: z.ZodType<T, string>): T | null {
      const result = schema.safeParse(values[name]);
      if (result.success) return result.data;
      for (const { message } of result.error.issues) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
      return null;
    }

    const numbers = mapValues(getNumberFields(selection, units), (field, name) => {
      if (!field.isApplicable) return null;
      // The text is rounded: parsing an unedited "32.81" yd would turn 30 m into 30.001 m.
      const hasSameUnit =
        name !== 'presetValue' || selection.loadingMethod === initialExercise.loadingMethod;
      const isUnedited = hasSameUnit && values[name] !== '' && values[name] === initialValues[name];
      return isUnedited ? initialExercise[name] : parseField(name, createFieldSchema(field));
    });
    // Both are required, so they are null only beside an issue, which discards the result.
    const name = parseField('name', nameSchema) ?? z.NEVER;
    const presetValue = numbers.presetValue ?? z.NEVER;
    return { ...selection, ...numbers, name, presetValue, synchro: values.synchro };
  });
}
