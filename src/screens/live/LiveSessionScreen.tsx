import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { SessionContext } from '@/screens/control/SessionContext';
import type { ScreenProps } from '@/screens/routes';
import { LiveSessionLayout } from './LiveSessionLayout';

export function LiveSessionScreen({ navigation }: ScreenProps<'LiveSession'>): ReactNode {
  const { training } = useCoachServices();
  // Kept in state, so that an ended session stays visible while its screen animates away.
  const [session] = useState(() => training.state.getValue().currentSession);
  if (session) {
    return (
      <SessionContext value={session}>
        <LiveSessionLayout />
      </SessionContext>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Live session" />
      <EmptyState
        icon="stopwatch"
        title="This session has ended"
        message="Its results are in the Sessions tab."
      >
        <Button label="Start session" onPress={() => navigation.replace('SessionSetup')} />
      </EmptyState>
    </Screen>
  );
}
