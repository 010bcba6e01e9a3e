import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';

/** Stops every machine. It is never disabled. */
export function StopButton({ style }: Pick<ButtonProps, 'style'>): ReactNode {
  const { device } = useAppServices();
  const { machines } = useCoachServices();

  function stopMachines(): void {
    machines.stopAllMachines();
    device.playHaptic('warning');
  }

  return (
    <Button
      isLarge
      label="Stop"
      icon="stop"
      variant="danger"
      // A finger that slides off never completes a press, and a screen reader sends only the press.
      onPressIn={stopMachines}
      onPress={stopMachines}
      style={style}
    />
  );
}
