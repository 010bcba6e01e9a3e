import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { useObservable } from '@/hooks/useObservable';
import type { FakeSubscriptionService } from '@dev/api/FakeSubscriptionService';
import type { SimulatedBleTransport } from '@dev/simulator/SimulatedBleTransport';
import { ChipGroup, ChoiceGroup } from './ChipGroup';

const RADIO_CHOICES = [
  ['On', 'ready'],
  ['Off', 'radioOff'],
  ['Permission denied', 'permissionDenied'],
  ['No Bluetooth LE', 'radioUnsupported'],
] as const;

const SUBSCRIPTION_CHOICES = [
  ['Server', 'server'],
  ['Active', 'active'],
  ['Lapsed', 'lapsed'],
  ['Error', 'error'],
] as const;

export interface StandIns {
  simulator: SimulatedBleTransport;
  subscriptionService: FakeSubscriptionService;
}

export function EnvironmentControls({ simulator, subscriptionService }: StandIns): ReactNode {
  const { radioState, isScanEmpty, isAutoStartEnabled } = useObservable(simulator.conditions);
  const subscriptionMode = useObservable(subscriptionService.mode);
  return (
    <>
      <ChoiceGroup
        title="Bluetooth"
        choices={RADIO_CHOICES}
        value={radioState}
        onChange={(value) => simulator.setConditions({ radioState: value })}
      />
      <ChipGroup title="All machines">
        <Chip
          label="Empty scan"
          isSelected={isScanEmpty}
          onPress={() => simulator.setConditions({ isScanEmpty: !isScanEmpty })}
        />
        <Chip
          label="Automatic runs"
          isSelected={isAutoStartEnabled}
          onPress={() => simulator.setConditions({ isAutoStartEnabled: !isAutoStartEnabled })}
        />
      </ChipGroup>
      <ChoiceGroup
        title="Next subscription check"
        choices={SUBSCRIPTION_CHOICES}
        value={subscriptionMode}
        onChange={(mode) => subscriptionService.mode.setValue(mode)}
      />
    </>
  );
}
