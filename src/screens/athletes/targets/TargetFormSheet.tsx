import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { type Option, SegmentedControl } from '@/components/forms/SegmentedControl';
import { FormSheet } from '@/components/overlays/FormSheet';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import {
  CLEARED_TARGET,
  createTargetFormSchema,
  createTargetFormValues,
  type ExerciseTarget,
  formatTarget,
  TARGET_METHOD_FIELDS,
  type TargetMethod,
  type TargetValues,
} from '@/domain/athletes/athleteTargets';
import { getFirstName } from '@/domain/text';
import { canProfilePrescribe } from '@/domain/training/load';
import { useUnits } from '@/hooks/useUnits';
import { ResultingLoad } from './ResultingLoad';

const METHOD_OPTIONS: Option<TargetMethod>[] = [
  { value: 'speed', label: 'Speed' },
  { value: 'load', label: 'Load' },
  { value: 'decrement', label: 'Decrement' },
];

interface TargetFormSheetProps {
  exerciseTarget: ExerciseTarget;
  onClose: () => void;
}

export function TargetFormSheet({ exerciseTarget, onClose }: TargetFormSheetProps): ReactNode {
  const { athlete, exercise, target } = exerciseTarget;
  const { targets } = useCoachServices().repositories;
  const units = useUnits();
  const requestConfirmation = useConfirmation();
  const schema = createTargetFormSchema(units);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: createTargetFormValues(target ?? CLEARED_TARGET, exercise, units),
  });
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;
  const { isDirty, dirtyFields } = formState;
  // Parsing an unedited field would round its value through the display unit.
  const uneditedNames = TARGET_METHOD_FIELDS[method].filter((name) => !dirtyFields[name]);
  const uneditedValues = pick(target ?? CLEARED_TARGET, uneditedNames);
  const typedTarget = schema.safeParse(useWatch({ control })).data;

  const fieldProps = {
    targetSpeedMs: {
      label: 'Target speed',
      unit: units.speed.symbol,
      hint:
        method === 'speed'
          ? 'The latest profile gives the load at which they peak at this speed.'
          : 'Optional. Each rep shows whether it was reached.',
    },
    targetLoadKg: {
      label: 'Target load',
      unit: units.load.symbol,
      hint: 'Replaces the exercise’s preset load for this athlete.',
    },
    targetDecrementPct: {
      label: 'Target decrement',
      unit: '%',
      hint: 'How far the load slows them from max speed, by the latest profile.',
    },
  };

  async function saveTarget(values: TargetValues): Promise<void> {
    const isAssisted = exercise.mode === 'assisted';
    await targets.saveTarget({
      athleteId: athlete.id,
      exerciseId: exercise.id,
      isAssisted,
      ...values,
    });
    onClose();
  }

  async function clearTarget(storedTarget: TargetValues): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete the target of ${formatTarget(storedTarget, units)}?`,
      message: `${getFirstName(athlete.name)} goes back to the preset load of ${exercise.name}.`,
      confirmLabel: 'Delete target',
      isDestructive: true,
    });
    if (isConfirmed) await saveTarget(CLEARED_TARGET);
  }

  return (
    <FormSheet
      title={exercise.name}
      subtitle={`Target for ${athlete.name}`}
      isDirty={isDirty}
      onSave={handleSubmit((values) => saveTarget({ ...values, ...uneditedValues }))}
      onDelete={target ? () => clearTarget(target) : undefined}
      onClose={onClose}
    >
      {canProfilePrescribe(exercise) && (
        <Field label="Set the load by">
          <SegmentedControl
            label="Set the load by"
            options={METHOD_OPTIONS}
            value={method}
            onChange={setMethod}
          />
        </Field>
      )}
      {TARGET_METHOD_FIELDS[method].map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          inputMode="decimal"
          enterKeyHint="done"
          {...fieldProps[name]}
        />
      ))}
      <ResultingLoad
        exerciseTarget={
          typedTarget ? { ...exerciseTarget, target: { ...typedTarget, ...uneditedValues } } : null
        }
      />
    </FormSheet>
  );
}
