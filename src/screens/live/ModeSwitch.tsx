import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { MODE_LABELS } from '@/domain/labels';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';

export function ModeSwitch(): ReactNode {
  const { controls } = useTrainingSession();
  const { mode, availableModes, status } = useSessionState((state) => state.focusedLane);
  return (
    <SegmentedControl
      label="Mode"
      options={availableModes.map((value) => ({ value, label: MODE_LABELS[value] }))}
      value={mode}
      disabled={status === 'recording'}
      onChange={(value) => controls.selectMode(value)}
    />
  );
}
