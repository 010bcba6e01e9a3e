import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { CheckboxRow } from '@/components/forms/CheckboxRow';
import { RoundIcon } from '@/components/RoundIcon';
import { MACHINE_TYPE_LABELS } from '@/domain/labels';
import { formatMachineName, type MachineSummary } from '@/domain/machines/machine';
import { joinDetails } from '@/domain/text';
import { LowBatteryBanner } from '@/screens/machines/LowBatteryBanner';

interface MachinesCardProps {
  /** The connected machines. */
  machines: MachineSummary[];
  excludedIds: string[];
  onChange: (excludedIds: string[]) => void;
  onConnect: () => void;
}

export function MachinesCard({
  machines,
  excludedIds,
  onChange,
  onConnect,
}: MachinesCardProps): ReactNode {
  const hasMachines = machines.length > 0;
  return (
    <Card title="Machines" subtitle="Each machine takes its own share of the athletes.">
      {hasMachines && (
        <DividedList>
          {machines.map((machine) => (
            <CheckboxRow
              key={machine.id}
              title={formatMachineName(machine)}
              subtitle={joinDetails([
                MACHINE_TYPE_LABELS[machine.type],
                machine.batteryPct !== null && `Battery ${machine.batteryPct}%`,
              ])}
              leading={<RoundIcon name="bluetooth" tone="success" />}
              value={!excludedIds.includes(machine.id)}
              onChange={() => onChange(xor(excludedIds, [machine.id]))}
            />
          ))}
        </DividedList>
      )}
      {machines.map((machine) => (
        <LowBatteryBanner key={machine.id} machine={machine} />
      ))}
      <Button
        label={hasMachines ? 'Connect another machine' : 'Connect a machine'}
        icon="bluetooth"
        variant="secondary"
        onPress={onConnect}
      />
    </Card>
  );
}
