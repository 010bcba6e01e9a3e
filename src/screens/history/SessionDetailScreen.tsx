import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/screens/routes';
import { SessionDetail } from './session/SessionDetail';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Session" />
      <SessionDetail key={route.params.sessionId} {...route.params} />
    </Screen>
  );
}
