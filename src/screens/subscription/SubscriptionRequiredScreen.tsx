import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useSignOut } from '@/screens/account/useSignOut';
import type { ScreenProps } from '@/screens/routes';
import { getSubscriptionNotice } from './subscriptionText';
import { useSubscriptionCheck } from './useSubscriptionCheck';

export function SubscriptionRequiredScreen({
  navigation,
}: ScreenProps<'SubscriptionRequired'>): ReactNode {
  const state = useObservable(useCoachServices().subscription.state);
  const check = useSubscriptionCheck();
  const signOut = useSignOut();
  const notice = getSubscriptionNotice(state);

  useEffect(() => {
    if (!state.allowsTraining) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Home');
  }, [navigation, state.allowsTraining]);

  return (
    <Screen>
      {notice && (
        <EmptyState
          icon="lock-closed"
          title="Subscription required"
          message={`${notice.message} You can still read, export and back up your results.`}
        >
          <Button label="Retry" icon="refresh" isBusy={check.isRunning} onPress={check.run} />
          <Button
            label="View history"
            variant="secondary"
            onPress={() => navigation.popTo('Home', { screen: 'Sessions' })}
          />
          {navigation.canGoBack() ? (
            <Button label="Go back" variant="link" onPress={() => navigation.goBack()} />
          ) : (
            <Button label="Use another account" variant="link" onPress={signOut.run} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
