import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import type { TextFieldProps } from '@/components/forms/TextField';
import { SIGNED_NUMBER_KEYBOARD } from '@/constants/keyboards';
import type { LoadingMethod } from '@/domain/entities';
import {
  type ExerciseFormValues,
  getNumberFields,
  type NumberFieldName,
} from '@/domain/exercises/exerciseForm';
import type { ExerciseFields, ExerciseSelection } from '@/domain/exercises/exerciseRules';
import { useUnits } from '@/hooks/useUnits';
import { FieldGrid } from './FieldGrid';

const PRESET_FIELDS: Record<LoadingMethod, TextFieldProps> = {
  fixedKg: { label: 'Load' },
  percentBW: { label: 'Load', unit: '% of body weight' },
  speedDecrement: {
    label: 'Speed decrement',
    unit: '%',
    hint: 'Each athlete’s profile gives their load.',
  },
  variable: { label: 'Base load', hint: 'The load at the threshold speed.' },
};

interface ExerciseNumberFieldsProps {
  control: Control<ExerciseFormValues, unknown, ExerciseFields>;
  selection: ExerciseSelection;
}

/** The number fields that apply to `selection`. */
export function ExerciseNumberFields({ control, selection }: ExerciseNumberFieldsProps): ReactNode {
  const fields = getNumberFields(selection, useUnits());

  function renderField(name: NumberFieldName, fieldProps: TextFieldProps): ReactNode {
    const { isApplicable, isInteger, unit } = fields[name];
    if (!isApplicable) return null;
    return (
      <FormTextField
        control={control}
        name={name}
        unit={unit?.symbol}
        keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
        enterKeyHint="done"
        {...fieldProps}
      />
    );
  }

  return (
    <FieldGrid>
      {renderField('presetValue', PRESET_FIELDS[selection.loadingMethod])}
      {renderField('distanceM', {
        label: selection.category === 'changeOfDirection' ? 'Distance to the turn' : 'Distance',
      })}
      {renderField('reps', { label: 'Reps per set' })}
      {renderField('maxSpeedMs', { label: 'Speed limit' })}
      {renderField('eccentricLoadPct', {
        label: 'Eccentric load (optional)',
        unit: '% of load',
        placeholder: '100',
      })}
      {renderField('thresholdSpeedMs', { label: 'Threshold speed' })}
      {renderField('variableGainKgPerMps', {
        label: 'Load change',
        hint: 'Negative gets lighter as speed rises.',
        keyboardType: SIGNED_NUMBER_KEYBOARD,
      })}
    </FieldGrid>
  );
}
