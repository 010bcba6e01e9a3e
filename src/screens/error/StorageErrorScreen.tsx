import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useAction } from '@/components/useAction';
import { useAppServices } from '@/contexts/AppServicesContext';
import { NewerSchemaError } from '@/database/applyMigrations';
import { ErrorScreen } from './ErrorScreen';

/** Shown when the signed-in coach's database cannot be opened. */
export function StorageErrorScreen({ error }: { error: unknown }): ReactNode {
  const { account, coachScope } = useAppServices();
  const signOut = useAction('Couldn’t sign out', () => account.signOut());
  const message =
    error instanceof NewerSchemaError
      ? 'A newer version of Towline saved them. Update the app to open them.'
      : 'Check that the device has free storage, then try again. Nothing was deleted.';
  return (
    <ErrorScreen
      title="Couldn’t open your results"
      message={message}
      onRetry={coachScope.scheduleUpdate}
    >
      <Button label="Sign out" variant="secondary" onPress={signOut.run} />
    </ErrorScreen>
  );
}
