import type { ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { SyncDetails } from './SyncDetails';

export function SyncSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Backup" onClose={onClose}>
      <SyncDetails />
    </Sheet>
  );
}
