import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import type { ScreenProps } from '@/screens/routes';
import { getSubscriptionNotice } from './subscriptionText';
import { useSubscriptionCheck } from './useSubscriptionCheck';

export function SubscriptionRequiredScreen({
  navigation,
}: ScreenProps<'SubscriptionRequired'>): ReactNode {
  const state = useObservable(useCoachServices().subscription.state);
  const checkSubscription = useSubscriptionCheck();
  const isFocused = useIsFocused();
  const [hasPreviousScreen] = useState(() => navigation.canGoBack());
  const notice = getSubscriptionNotice(state);

  useEffect(() => {
    if (!isFocused || !state.allowsTraining) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Home');
  }, [isFocused, navigation, state.allowsTraining]);

  return (
    <Screen>
      {hasPreviousScreen && <ScreenHeader title="Subscription" />}
      {notice && (
        <EmptyState
          icon="lock-closed"
          title="Subscription required"
          message={`${notice.message} You can still read, export and back up your results.`}
        >
          <Button
            label="Retry"
            icon="refresh"
            isBusy={checkSubscription.isRunning}
            onPress={checkSubscription.run}
          />
          <Button
            label="View history"
            variant="secondary"
            onPress={() => navigation.popTo('Home', { screen: 'Sessions' })}
          />
          <Button label="Settings" variant="link" onPress={() => navigation.navigate('Settings')} />
        </EmptyState>
      )}
    </Screen>
  );
}
