import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { describeError } from '@/screens/sync/failureText';

export interface Submission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the latest request failed. */
  errorMessage: string | null;
}

/** Validates `form` and passes its values to `sendRequest`, one request at a time. */
export function useSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  sendRequest: (values: Values) => Promise<void>,
): Submission {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    if (isSubmitting) return;
    setErrorMessage(null);
    const validateAndSend = form.handleSubmit(sendRequest);
    validateAndSend().catch((error: unknown) => setErrorMessage(describeError(error)));
  }

  return { submitForm, isSubmitting, errorMessage };
}
