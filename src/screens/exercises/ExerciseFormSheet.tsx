import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { FormSheet } from '@/components/overlays/FormSheet';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Exercise } from '@/domain/entities';
import {
  changeSelection,
  createExerciseSchema,
  createFormValues,
  type ExerciseFormValues,
  parseValidNumbers,
} from '@/domain/exercises/exerciseForm';
import { DEFAULT_EXERCISE } from '@/domain/exercises/exercisePresets';
import { type ExerciseFields, getExerciseChanges } from '@/domain/exercises/exerciseRules';
import { isLoadReversed, roundLoad } from '@/domain/training/load';
import { formatSynchroLoad } from '@/domain/training/loadText';
import type { Units } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';
import { ExerciseNumberFields } from './ExerciseNumberFields';
import { ExerciseSelectionFields } from './ExerciseSelectionFields';
import { VariableLoadChart } from './VariableLoadChart';

const REVERSAL_CONFIRMATION = {
  title: 'Clear athletes’ targets?',
  message:
    'A load never carries over between resisting and assisting, so any targets for this exercise are cleared.',
  confirmLabel: 'Save and clear targets',
};

interface ExerciseFormSheetProps {
  /** The exercise to edit. Without it the sheet creates one. */
  exercise?: Exercise;
  /** The initial values of a new exercise. */
  template?: ExerciseFields;
  onCreated?: (exercise: Exercise) => void;
  onClose: () => void;
}

function describeSynchro(values: ExerciseFormValues, units: Units): string {
  const { presetValue } = parseValidNumbers(values, units);
  if (values.loadingMethod === 'speedDecrement') return 'Machines A and B share the load.';
  if (!values.synchro || presetValue === null) return 'Machines A and B each apply the load.';
  return values.loadingMethod === 'percentBW'
    ? `${presetValue}% each, ${2 * presetValue}% total`
    : formatSynchroLoad(roundLoad(presetValue), units);
}

export function ExerciseFormSheet({
  exercise,
  template = DEFAULT_EXERCISE,
  onCreated,
  onClose,
}: ExerciseFormSheetProps): ReactNode {
  const { exercises } = useCoachServices().repositories;
  const units = useUnits();
  const requestConfirmation = useConfirmation();
  const initialValues = createFormValues(exercise ?? template, units);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createExerciseSchema(exercise ?? template, units)),
  });
  const values = { ...initialValues, ...useWatch({ control }) };

  async function saveExercise(fields: ExerciseFields): Promise<void> {
    if (exercise) {
      const isReversed = isLoadReversed(exercise.mode, fields.mode);
      if (isReversed && !(await requestConfirmation(REVERSAL_CONFIRMATION))) return;
      await exercises.updateExercise(exercise.id, getExerciseChanges(exercise, fields));
    } else {
      const createdExercise = await exercises.createExercise(fields);
      onCreated?.(createdExercise);
    }
    onClose();
  }

  async function deleteExercise({ id, name }: Exercise): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Athletes’ targets for it go too. Recorded results stay in their history.',
      confirmLabel: 'Delete exercise',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await exercises.deleteExercise(id);
    onClose();
  }

  return (
    <FormSheet
      title={exercise ? 'Edit exercise' : 'New exercise'}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveExercise)}
      onDelete={exercise && (() => deleteExercise(exercise))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Resisted 30 m"
        enterKeyHint="done"
      />
      <ExerciseSelectionFields
        selection={values}
        onChange={(change) => reset(changeSelection(values, change), { keepDefaultValues: true })}
      />
      <ExerciseNumberFields control={control} selection={values} />
      {values.mode === 'variable' && <VariableLoadChart values={values} />}
      <SwitchRow
        title="Synchro"
        subtitle={describeSynchro(values, units)}
        value={values.synchro}
        onChange={(synchro) => setValue('synchro', synchro, { shouldDirty: true })}
      />
    </FormSheet>
  );
}
