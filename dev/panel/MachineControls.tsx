import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { joinDetails } from '@/domain/text';
import { useObservable } from '@/hooks/useObservable';
import type { SimulatedMachine } from '@dev/simulator/SimulatedMachine';
import { ChipGroup, ChoiceGroup } from './ChipGroup';

const LOW_BATTERY_PCT = 12;

const LINK_FAULTS = [
  ['Silent', 'isSilent'],
  ['Corrupt packets', 'corruptsPackets'],
  ['Keep load on link loss', 'keepsLoadOnDisconnect'],
] as const;

const COMMAND_NAMES = ['configure', 'arm', 'stop'] as const;

const RESPONSE_CHOICES = [
  ['Normal', undefined],
  ['Refuse', 'refuse'],
  ['Delay', 'delay'],
  ['Drop', 'drop'],
  ['Ignore', 'ignore'],
] as const;

/** One machine's true state, and the faults of its power, link and acknowledgements. */
export function MachineControls({ machine }: { machine: SimulatedMachine }): ReactNode {
  const { activity, settings, isConnected, isPoweredOn, batteryPct } = useObservable(machine.state);
  const faults = useObservable(machine.faults);
  const hasLowBattery = batteryPct === LOW_BATTERY_PCT;
  return (
    <>
      <AppText variant="detail" color={activity === 'idle' ? 'secondaryText' : 'warningText'}>
        {joinDetails([
          isConnected ? 'Linked' : 'No link',
          activity,
          settings && `${settings.mode} ${settings.loadKg} kg`,
        ])}
      </AppText>
      <ChipGroup title="State">
        <Chip
          label="Powered off"
          isSelected={!isPoweredOn}
          onPress={() => (isPoweredOn ? machine.powerOff() : machine.powerOn())}
        />
        <Chip
          label="Low battery"
          isSelected={hasLowBattery}
          onPress={() =>
            machine.setBatteryLevel(
              hasLowBattery ? machine.specification.batteryPct : LOW_BATTERY_PCT,
            )
          }
        />
        <Chip
          label="Arm locally"
          icon="flash"
          disabled={!isPoweredOn}
          onPress={() => machine.armLocally()}
        />
        <Chip
          label="Stream while idle"
          icon="pulse"
          disabled={activity !== 'idle'}
          onPress={() => machine.streamWhileIdle()}
        />
      </ChipGroup>
      <ChipGroup title="Link">
        {LINK_FAULTS.map(([label, name]) => (
          <Chip
            key={name}
            label={label}
            isSelected={faults[name]}
            onPress={() => machine.setFaults({ [name]: !faults[name] })}
          />
        ))}
        <Chip
          label="Drop link"
          icon="unlink"
          disabled={!isConnected}
          onPress={() => machine.dropLink()}
        />
      </ChipGroup>
      {COMMAND_NAMES.map((name) => (
        <ChoiceGroup
          key={name}
          title={`${capitalize(name)} acknowledgement`}
          choices={RESPONSE_CHOICES}
          value={faults.commands[name]?.kind}
          onChange={(kind) => machine.setCommandFault(name, kind && { kind, count: Infinity })}
        />
      ))}
    </>
  );
}
