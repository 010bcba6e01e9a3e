import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { showToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { RosterAthlete } from '@/domain/rosters/rosterRows';
import { formatCount } from '@/domain/text';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

interface RosterImportButtonProps {
  athletes: RosterAthlete[];
  onImported: () => void;
}

export function RosterImportButton({ athletes, onImported }: RosterImportButtonProps): ReactNode {
  const { clock } = useAppServices();
  const { repositories } = useCoachServices();
  const [progressPct, setProgressPct] = useState(0);
  const countText = formatCount(athletes.length, 'athlete');

  const importAthletes = useAction('Couldn’t import the roster. Nobody was added.', async () => {
    setProgressPct(0);
    await repositories.athletes.importAthletes(athletes, async (writtenCount) => {
      setProgressPct(Math.round((100 * writtenCount) / athletes.length));
      if (writtenCount < athletes.length) await yieldToEventLoop(clock);
    });
    showToast(`Imported ${countText}`);
    onImported();
  });

  return (
    <Button
      label={importAthletes.isRunning ? `Importing… ${progressPct}%` : `Import ${countText}`}
      isBusy={importAthletes.isRunning}
      disabled={athletes.length === 0}
      onPress={importAthletes.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
