import { useEffect, useRef } from 'react';
import type { IconName } from '@/components/Icon';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { watchTransition } from '@/services/watchTransition';

interface ScanProblem {
  icon: IconName;
  title: string;
  message: string;
  actions: { label: string; onPress: () => void }[];
}

/** Returns what keeps this device from finding machines, with its fix, or null. */
export function useScanProblem(): ScanProblem | null {
  const { device } = useAppServices();
  const { machines } = useCoachServices();
  const { radioState, scanError } = useObservable(machines.state);
  const hasOpenedSettings = useRef(false);

  // Android reports no change of permission, so the return from Settings scans again. Other returns
  // must not: the permission prompt itself takes the app out of the foreground and back.
  useEffect(
    () =>
      watchTransition(device.isInForeground, true, () => {
        if (hasOpenedSettings.current) void machines.startScan();
        hasOpenedSettings.current = false;
      }),
    [device, machines],
  );

  function openAppSettings(): void {
    hasOpenedSettings.current = true;
    device.openAppSettings();
  }

  switch (radioState) {
    case 'radioOff':
      return {
        icon: 'bluetooth',
        title: 'Bluetooth is off',
        message: 'Turn it on to find and control your machines.',
        actions: [{ label: 'Open settings', onPress: device.openBluetoothSettings }],
      };
    case 'permissionDenied':
      return {
        icon: 'lock-closed',
        title: 'Bluetooth permission needed',
        message: 'Allow Towline to find nearby devices. Older Android versions call this Location.',
        actions: [{ label: 'Open settings', onPress: openAppSettings }],
      };
    case 'radioUnsupported':
      return {
        icon: 'tablet-landscape',
        title: 'This device can’t connect to machines',
        message:
          'Training needs a tablet or phone with Bluetooth Low Energy. You can still manage athletes and read results here.',
        actions: [],
      };
    default:
      if (scanError === null) return null;
      return {
        icon: 'alert-circle',
        title: 'Couldn’t scan for machines',
        message:
          scanError === 'locationDisabled'
            ? 'Turn Location on. This version of Android needs it to find Bluetooth devices.'
            : 'Try again. If it keeps failing, turn Bluetooth off and on.',
        actions: [{ label: 'Try again', onPress: () => void machines.startScan() }],
      };
  }
}
