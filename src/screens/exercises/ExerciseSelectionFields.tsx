import type { ReactNode } from 'react';
import { PickerField } from '@/components/forms/PickerField';
import { MACHINE_TYPES, type Mode } from '@/domain/entities';
import {
  CATEGORIES_BY_MACHINE_TYPE,
  type ExerciseSelection,
  listDirections,
  listLoadingMethods,
  MODES_BY_CATEGORY,
} from '@/domain/exercises/exerciseRules';
import {
  CATEGORY_LABELS,
  DIRECTION_LABELS,
  LOADING_METHOD_LABELS,
  MACHINE_TYPE_LABELS,
  MODE_LABELS,
} from '@/domain/labels';
import { FieldGrid } from './FieldGrid';

const MODE_HINTS: Record<Mode, string> = {
  resisted: 'Resists a run away from the machine.',
  assisted: 'Tows the athlete toward the machine.',
  isotonic: 'The same load at any speed.',
  isokinetic: 'The same speed at any effort.',
  variable: 'The load changes with speed.',
};

interface ExerciseSelectionFieldsProps {
  selection: ExerciseSelection;
  onChange: (change: Partial<ExerciseSelection>) => void;
}

interface PickerDefinition<Value extends string> {
  label: string;
  hint?: string;
  values: readonly Value[];
  labels: Record<Value, string>;
}

/** One picker for each enum field that has more than one possible value. */
export function ExerciseSelectionFields({
  selection,
  onChange,
}: ExerciseSelectionFieldsProps): ReactNode {
  const { machineType, category, mode } = selection;

  function renderPicker<Name extends keyof ExerciseSelection>(
    name: Name,
    { values, labels, ...fieldProps }: PickerDefinition<ExerciseSelection[Name]>,
  ): ReactNode {
    if (values.length === 1) return null;
    return (
      <PickerField
        options={values.map((value) => ({ value, label: labels[value] }))}
        value={selection[name]}
        onChange={(value) => onChange({ [name]: value })}
        {...fieldProps}
      />
    );
  }

  return (
    <FieldGrid>
      {renderPicker('machineType', {
        label: 'Machine',
        values: MACHINE_TYPES,
        labels: MACHINE_TYPE_LABELS,
      })}
      {renderPicker('category', {
        label: 'Type',
        values: CATEGORIES_BY_MACHINE_TYPE[machineType],
        labels: CATEGORY_LABELS,
      })}
      {renderPicker('mode', {
        label: 'Mode',
        hint: MODE_HINTS[mode],
        values: MODES_BY_CATEGORY[category],
        labels: MODE_LABELS,
      })}
      {renderPicker('direction', {
        label: 'Direction',
        hint: 'Of the first leg, before the turn.',
        values: listDirections(category, mode),
        labels: DIRECTION_LABELS,
      })}
      {renderPicker('loadingMethod', {
        label: 'Loading method',
        values: listLoadingMethods(category, mode),
        labels: LOADING_METHOD_LABELS,
      })}
    </FieldGrid>
  );
}
