import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { DialogLayer } from '@/components/overlays/DialogLayer';
import { OverlayProvider } from '@/components/overlays/OverlayContext';
import { useAppServices } from '@/contexts/AppServicesContext';
import { CoachServicesContext } from '@/contexts/CoachServicesContext';
import { createQueryClient } from '@/hooks/createQueryClient';
import { useObservable } from '@/hooks/useObservable';
import { PasswordResetScreen } from '@/screens/account/PasswordResetScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { StorageErrorScreen } from '@/screens/error/StorageErrorScreen';
import type { CoachServices } from '@/services/openCoachServices';
import { CoachStack } from './CoachStack';
import { Stack, StackContainer } from './StackContainer';

export function RootNavigator(): ReactNode {
  const scope = useObservable(useAppServices().coachScope.state);
  if (scope.status === 'failed') return <StorageErrorScreen error={scope.error} />;
  if (scope.status === 'open') return <CoachNavigator key={scope.services.coach.id} {...scope} />;
  return (
    <StackContainer>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </StackContainer>
  );
}

interface CoachNavigatorProps {
  services: CoachServices;
  isNewSignIn: boolean;
}

function CoachNavigator({ services, isNewSignIn }: CoachNavigatorProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.database));
  return (
    <CoachServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <OverlayProvider>
          <DialogLayer>
            <CoachStack
              isSubscriptionRequired={isNewSignIn && !services.coach.subscriptionActive}
            />
          </DialogLayer>
        </OverlayProvider>
      </QueryClientProvider>
    </CoachServicesContext>
  );
}
