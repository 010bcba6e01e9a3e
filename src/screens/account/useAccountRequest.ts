import { useState } from 'react';
import { describeError } from '@/screens/sync/failureText';

interface AccountRequest<Values> {
  sendRequest: (values: Values) => Promise<void>;
  /** Why the latest request failed. */
  errorMessage: string | null;
}

export function useAccountRequest<Values>(
  request: (values: Values) => Promise<void>,
): AccountRequest<Values> {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendRequest(values: Values): Promise<void> {
    setErrorMessage(null);
    await request(values).catch((error: unknown) => setErrorMessage(describeError(error)));
  }

  return { sendRequest, errorMessage };
}
