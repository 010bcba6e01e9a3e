import type { ButtonProps } from '@/components/Button';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { describeLocalData } from './describeLocalData';
import { useEraseLocalData } from './useEraseLocalData';

/** Returns the two ways to resume a backup that a deletion request has paused. */
export function useDataEpochActions(): ButtonProps[] {
  const { repositories, sync } = useCoachServices();
  const requestConfirmation = useConfirmation();
  const eraseLocalData = useEraseLocalData();

  const confirmErasure = useAction('Couldn’t erase this device’s copy', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Erase this device’s copy?',
      message: `This removes ${await describeLocalData(repositories)} from this device, including any that were never backed up. It can’t be undone.`,
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) await eraseLocalData();
  });

  const confirmBackup = useAction('Couldn’t start the backup', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Back up this device’s copy?',
      message: `This puts ${await describeLocalData(repositories)} back in the cloud and on your other devices.`,
      confirmLabel: 'Back up',
    });
    if (isConfirmed) await sync.backUpAgain();
  });

  return [
    { label: 'Erase copy', variant: 'dangerTint', onPress: confirmErasure.run },
    { label: 'Back up again', variant: 'secondary', onPress: confirmBackup.run },
  ];
}
