import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Submission } from './useSubmission';

interface SubmitButtonProps {
  label: string;
  submission: Submission;
}

/** An account form's main button, below the reason why its latest request failed. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactNode {
  const { errorMessage, isSubmitting, submitForm } = submission;
  return (
    <>
      {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
      <Button label={label} isBusy={isSubmitting} onPress={submitForm} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56 },
});
