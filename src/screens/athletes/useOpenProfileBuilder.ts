import { useStackNavigation } from '@/screens/routes';
import { useRequireSubscription } from '@/screens/subscription/useRequireSubscription';

/** Returns a function that opens the profile builder, or "Subscription required" in its place. */
export function useOpenProfileBuilder(): (athleteIds: string[]) => void {
  const navigation = useStackNavigation();
  const requireSubscription = useRequireSubscription();
  return (athleteIds) => {
    if (requireSubscription()) navigation.navigate('ProfileBuilder', { athleteIds });
  };
}
