import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useStackNavigation } from '@/screens/routes';

/**
 * Returns a function to call before starting a session or a profile run. It returns whether the
 * subscription allows that, and otherwise opens "Subscription required".
 */
export function useRequireSubscription(): () => boolean {
  const { subscription } = useCoachServices();
  const navigation = useStackNavigation();
  return () => {
    const { allowsTraining } = subscription.refreshState();
    if (!allowsTraining) navigation.navigate('SubscriptionRequired');
    return allowsTraining;
  };
}
