import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Column, Row } from '@/components/Flex';
import { FormTextField } from '@/components/forms/FormTextField';
import type { AthleteFormOutput, AthleteFormValues } from '@/domain/athletes/athleteForm';
import { useUnits } from '@/hooks/useUnits';

interface AthleteTextFieldsProps {
  form: UseFormReturn<AthleteFormValues, unknown, AthleteFormOutput>;
  focusedField?: 'name' | 'bodyMassKg';
}

export function AthleteTextFields({ form, focusedField }: AthleteTextFieldsProps): ReactNode {
  const units = useUnits();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={focusedField === 'name'}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('bodyMassKg')}
      />
      <FormTextField
        control={form.control}
        name="bodyMassKg"
        label="Body mass"
        hint="Needed for loads set as a percentage of body weight."
        unit={units.bodyMass.symbol}
        autoFocus={focusedField === 'bodyMassKg'}
        inputMode="decimal"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('heightCm')}
      />
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={form.control}
            name="heightCm"
            label="Height"
            placeholder="Optional"
            unit={units.height.symbol}
            inputMode="decimal"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('birthYear')}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            control={form.control}
            name="birthYear"
            label="Birth year"
            placeholder="Optional"
            inputMode="numeric"
            enterKeyHint="done"
          />
        </Column>
      </Row>
    </>
  );
}
