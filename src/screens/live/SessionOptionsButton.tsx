import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { MachineSheet } from '@/screens/machines/MachineSheet';
import { LatecomerSheet } from './athletes/LatecomerSheet';
import { SessionOptionsSheet } from './SessionOptionsSheet';

/** Opens the session's secondary actions, and the sheets to which they lead. */
export function SessionOptionsButton({ onEndSession }: { onEndSession: () => void }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'options' | 'latecomers' | 'machines' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="Session options"
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <SessionOptionsSheet
          onAddAthletes={() => setOpenSheet('latecomers')}
          onOpenMachines={() => setOpenSheet('machines')}
          onEndSession={() => {
            closeSheet();
            onEndSession();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'latecomers' && <LatecomerSheet onClose={closeSheet} />}
      {openSheet === 'machines' && <MachineSheet onClose={closeSheet} />}
    </>
  );
}
