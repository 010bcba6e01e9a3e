import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import type { MachineType } from '@/domain/entities';
import { MACHINE_TYPE_LABELS } from '@/domain/labels';
import { MachineList } from './MachineList';

interface MachineSheetProps {
  machineType?: MachineType;
  onClose: () => void;
}

export function MachineSheet({ machineType, onClose }: MachineSheetProps): ReactNode {
  return (
    <Sheet
      title={machineType ? `${MACHINE_TYPE_LABELS[machineType]}s` : 'Machines'}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <MachineList machineType={machineType} />
    </Sheet>
  );
}
