import { type StackParamList, useStackNavigation } from '@/screens/routes';
import { useRequireSubscription } from '@/screens/subscription/useRequireSubscription';

interface TrainingOpeners {
  openSessionSetup: (selection?: StackParamList['SessionSetup']) => void;
  openProfileBuilder: (athleteIds: string[]) => void;
}

/** Without a subscription, each function opens "Subscription required" instead. */
export function useOpenTraining(): TrainingOpeners {
  const navigation = useStackNavigation();
  const requireSubscription = useRequireSubscription();
  return {
    openSessionSetup: (selection) => {
      if (requireSubscription()) navigation.navigate('SessionSetup', selection);
    },
    openProfileBuilder: (athleteIds) => {
      if (requireSubscription()) navigation.navigate('ProfileBuilder', { athleteIds });
    },
  };
}
