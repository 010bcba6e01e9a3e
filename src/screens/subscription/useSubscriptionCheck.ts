import { showErrorToast, showToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { describeError } from '@/screens/sync/failureText';

const FAILURE_TITLE = 'Couldn’t check your subscription';

/** Returns an action that checks the subscription online and shows the result. */
export function useSubscriptionCheck(): { run: () => void; isRunning: boolean } {
  const { subscription } = useCoachServices();
  return useAction(FAILURE_TITLE, async () => {
    try {
      const { allowsTraining } = await subscription.checkSubscription();
      if (allowsTraining) showToast('Your subscription is active');
      else showErrorToast('Your subscription is still inactive');
    } catch (error) {
      showErrorToast(FAILURE_TITLE, describeError(error));
    }
  });
}
