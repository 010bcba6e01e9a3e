import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';

const FIRST_USE = {
  icon: 'bluetooth',
  title: 'Connect your first machine',
  message: 'Switch it on and stay close. Towline finds it over Bluetooth.',
} as const;

const EMPTY_SCAN = {
  icon: 'search',
  title: 'No machines found',
  message: 'Check that the machine is on, nearby and not connected to another tablet.',
} as const;

export function NoMachinesState({ isInline }: { isInline?: boolean }): ReactNode {
  const { machines } = useCoachServices();
  const { hasScanned, radioState, scanError } = useObservable(machines.state);
  const hasScanSucceeded = hasScanned && radioState === 'ready' && scanError === null;
  return (
    <EmptyState isInline={isInline} {...(hasScanSucceeded ? EMPTY_SCAN : FIRST_USE)}>
      <Button
        icon="search"
        label={hasScanSucceeded ? 'Scan again' : 'Scan for machines'}
        disabled={radioState === 'radioOff'}
        onPress={() => void machines.startScan()}
      />
    </EmptyState>
  );
}
