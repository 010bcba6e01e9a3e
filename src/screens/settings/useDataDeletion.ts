import { useConfirmation } from '@/components/overlays/OverlayContext';
import { showErrorToast, showToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { describeLocalData } from '@/screens/sync/describeLocalData';
import { describeError } from '@/screens/sync/failureText';
import { useEraseLocalData } from '@/screens/sync/useEraseLocalData';

/** Returns an action that deletes the cloud data, then offers to erase the device, then signs out. */
export function useDataDeletion(): { run: () => void; isRunning: boolean } {
  const { account } = useAppServices();
  const { repositories, subscription, sync } = useCoachServices();
  const requestConfirmation = useConfirmation();
  const eraseLocalData = useEraseLocalData();

  async function deleteCloudData(): Promise<boolean> {
    // A deletion request without a response may still have been carried out. Only the failure of
    // a harmless request before it proves that nothing was deleted.
    let failureTitle = 'Nothing was deleted';
    try {
      await subscription.checkSubscription();
      failureTitle = 'Couldn’t confirm the deletion';
      await sync.deleteCloudData();
      return true;
    } catch (error) {
      showErrorToast(failureTitle, describeError(error));
      return false;
    }
  }

  return useAction('Couldn’t erase this device’s copy', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all your cloud data?',
      message:
        'Every athlete, exercise, session, result and profile is deleted from the cloud for good, and you’re signed out. Your account stays.',
      confirmLabel: 'Delete cloud data',
      isDestructive: true,
    });
    if (!isConfirmed || !(await deleteCloudData())) return;

    const shouldErase = await requestConfirmation({
      title: 'Erase this device’s copy too?',
      message: `Your cloud data is deleted. This device still has ${await describeLocalData(repositories)}.`,
      confirmLabel: 'Erase and sign out',
      cancelLabel: 'Keep it and sign out',
      isDestructive: true,
    });
    if (shouldErase) await eraseLocalData();
    await account.signOut();
    showToast(shouldErase ? 'Your data was deleted' : 'Your cloud data was deleted');
  });
}
