import { zodResolver } from '@hookform/resolvers/zod';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { showErrorToast } from '@/components/overlays/toast';
import { SIGNED_NUMBER_KEYBOARD } from '@/constants/keyboards';
import { MODE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import {
  createLoadFormSchema,
  createLoadFormValues,
  listLoadFields,
} from '@/domain/training/liveLoadForm';
import { roundLoad } from '@/domain/training/load';
import { formatShortLoad } from '@/domain/training/loadText';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState, useTrainingSession } from './SessionContext';

/** Direct entry of the focused lane's load, and of the parameters that its mode needs. */
export function LoadSheet({ onClose }: { onClose: () => void }): ReactNode {
  const units = useUnits();
  const { controls } = useTrainingSession();
  const lane = useSessionState((state) => state.focusedLane);
  const fields = listLoadFields(lane, units);
  const form = useForm({
    resolver: zodResolver(createLoadFormSchema(fields)),
    defaultValues: createLoadFormValues(fields),
  });
  const { isDirty, dirtyFields } = form.formState;
  const focusedField = fields.find(({ value }) => value === null) ?? fields[0];

  function applyLoad(typedLoadKg: number): void {
    const { min = 0, max = Infinity } = lane.loadRange ?? {};
    const loadKg = clamp(roundLoad(typedLoadKg), min, max);
    controls.setLoad(loadKg);
    if (loadKg === roundLoad(typedLoadKg)) return;
    showErrorToast(
      `Load set to ${formatShortLoad(loadKg, units)}`,
      `${formatShortLoad(typedLoadKg, units)} is outside this machine’s range.`,
    );
  }

  // An unedited field keeps its source, and its exact value in the stored unit.
  const applyValues = form.handleSubmit(
    ({ loadKg, speedLimitMs, gainKgPerMps, thresholdSpeedMs }) => {
      if (loadKg !== null && dirtyFields.loadKg) applyLoad(loadKg);
      if (speedLimitMs !== null && dirtyFields.speedLimitMs) controls.setSpeedLimit(speedLimitMs);
      const isCurveDirty = [dirtyFields.gainKgPerMps, dirtyFields.thresholdSpeedMs].includes(true);
      if (gainKgPerMps !== null && thresholdSpeedMs !== null && isCurveDirty) {
        controls.setVariableCurve({ gainKgPerMps, thresholdSpeedMs });
      }
      onClose();
    },
  );

  function resetLoad(): void {
    controls.resetLoad();
    onClose();
  }

  return (
    <FormSheet
      title="Set load"
      subtitle={joinDetails([lane.athlete?.name, lane.exercise?.name, MODE_LABELS[lane.mode]])}
      saveLabel="Apply"
      isDirty={isDirty}
      onSave={applyValues}
      onClose={onClose}
    >
      {fields.map(({ name, label, hint, unit }) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={label}
          hint={hint}
          unit={unit?.symbol}
          autoFocus={name === focusedField?.name}
          selectTextOnFocus
          keyboardType={name === 'gainKgPerMps' ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
          onSubmitEditing={() => void applyValues()}
        />
      ))}
      {lane.loadSource?.type === 'manual' && (
        <Button
          label="Use the planned load"
          icon="refresh"
          variant="secondary"
          onPress={resetLoad}
        />
      )}
    </FormSheet>
  );
}
