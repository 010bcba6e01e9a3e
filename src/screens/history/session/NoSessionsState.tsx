import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FirstDownloadGate } from '@/screens/sync/FirstDownloadGate';
import { useOpenTraining } from '../useOpenTraining';

/** Offers to start a session, with `athleteIds` already selected. */
export function NoSessionsState({ athleteIds }: { athleteIds?: string[] }): ReactNode {
  const { openSessionSetup } = useOpenTraining();
  return (
    <FirstDownloadGate>
      <EmptyState
        icon="stopwatch"
        title="No sessions yet"
        message="Every rep you record is kept here, with its trace, splits and bests."
      >
        <Button
          label="Start a session"
          icon="play"
          onPress={() => openSessionSetup({ athleteIds })}
        />
      </EmptyState>
    </FirstDownloadGate>
  );
}
