import { type ReactNode, useState } from 'react';
import { LoadSheet } from './LoadSheet';
import { useTrainingSession } from './SessionContext';

export function useLoadSheet(): { openLoadSheet: () => void; loadSheet: ReactNode } {
  const session = useTrainingSession();
  const [isOpen, setIsOpen] = useState(false);

  function openLoadSheet(): void {
    // An armed lane could finish a rep and advance, and the typed load would go to the next athlete.
    session.disarmLane(session.state.getValue().focusedLane.id);
    setIsOpen(true);
  }

  return { openLoadSheet, loadSheet: isOpen && <LoadSheet onClose={() => setIsOpen(false)} /> };
}
