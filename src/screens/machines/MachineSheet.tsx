import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { MachineList } from './MachineList';

export function MachineSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Machines" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <MachineList />
    </Sheet>
  );
}
