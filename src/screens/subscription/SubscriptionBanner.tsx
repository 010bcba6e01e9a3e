import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { getSubscriptionNotice } from './subscriptionText';
import { useSubscriptionCheck } from './useSubscriptionCheck';

export function SubscriptionBanner(): ReactNode {
  const notice = getSubscriptionNotice(useObservable(useCoachServices().subscription.state));
  const checkSubscription = useSubscriptionCheck();
  return (
    notice && <Banner {...notice} actions={[{ label: 'Check', onPress: checkSubscription.run }]} />
  );
}
