import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/Banner';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { formatMachineName } from '@/domain/machines/machine';
import { useObservable } from '@/hooks/useObservable';

const WARNING = 'The machine may still be under load. Use its own stop.';

export function UnconfirmedStopBanner(): ReactNode {
  const registry = useCoachServices().machines;
  const { machines, unconfirmedStopMachineIds } = useObservable(registry.state);
  const unconfirmedMachines = machines.filter(({ id }) => unconfirmedStopMachineIds.includes(id));
  const isVisible = unconfirmedMachines.length > 0;

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(WARNING);
  }, [isVisible]);

  if (!isVisible) return null;
  const isDismissible = unconfirmedMachines.some(({ status }) => status !== 'connected');
  const dismissAction = { label: 'I’ve checked it', onPress: () => registry.dismissLoadWarning() };
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={WARNING}
      message={`No confirmation from ${unconfirmedMachines.map(formatMachineName).join(' or ')}.`}
      actions={isDismissible ? [dismissAction] : []}
    />
  );
}
