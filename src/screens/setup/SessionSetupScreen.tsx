import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/screens/routes';
import { SessionSetupForm } from './SessionSetupForm';
import { useSetupOptions } from './useSetupOptions';

export function SessionSetupScreen({ route }: ScreenProps<'SessionSetup'>): ReactNode {
  const optionsQuery = useSetupOptions();
  if (optionsQuery.data)
    return <SessionSetupForm options={optionsQuery.data} preselection={route.params} />;
  return (
    <Screen>
      <ScreenHeader title="New session" />
      <QueryView query={optionsQuery}>{() => null}</QueryView>
    </Screen>
  );
}
