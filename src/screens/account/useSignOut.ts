import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useAction } from '@/components/useAction';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { formatCount } from '@/domain/text';

/** Returns an action that asks, with the number of changes not backed up, and then signs out. */
export function useSignOut(): { run: () => void } {
  const { account } = useAppServices();
  const { sync } = useCoachServices();
  const requestConfirmation = useConfirmation();
  return useAction('Couldn’t sign out', async () => {
    const { pendingCount, rejectedCount } = sync.state.getValue();
    const changeCount = pendingCount + rejectedCount;
    const prompt =
      changeCount > 0
        ? {
            title: `Sign out with ${formatCount(changeCount, 'change')} not backed up?`,
            message: 'This device keeps the only copy until you sign in on it again.',
          }
        : {
            title: 'Sign out?',
            message: 'Your data stays on this device. To sign in again, you need to be online.',
          };
    if (await requestConfirmation({ ...prompt, confirmLabel: 'Sign out now' })) {
      await account.signOut();
    }
  });
}
