import { formatCount } from '@/domain/text';
import {
  GRACE_PERIOD_DAYS,
  type SubscriptionState,
} from '@/services/subscription/evaluateSubscription';

interface SubscriptionNotice {
  title: string;
  message: string;
}

/** Returns what the coach needs to know about `state`, or null if all is well. */
export function getSubscriptionNotice(state: SubscriptionState): SubscriptionNotice | null {
  switch (state.status) {
    case 'active':
      return null;
    case 'graceEnding':
      return {
        title: `Go online within ${formatCount(state.remainingGraceDays, 'day')}`,
        message: 'Your subscription needs a check to keep sessions available.',
      };
    case 'graceExpired':
      return {
        title: 'Go online to start sessions',
        message: `Your subscription hasn’t been checked for ${GRACE_PERIOD_DAYS} days. Connect to the internet to confirm it.`,
      };
    case 'clockMovedBack':
      return {
        title: 'Go online to start sessions',
        message:
          'This device’s date has moved back. Connect to the internet to confirm your subscription.',
      };
    case 'lapsed':
      return {
        title: 'Subscription ended',
        message: 'Renew it to start sessions and build profiles.',
      };
  }
}
