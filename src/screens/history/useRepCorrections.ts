import { showErrorToast, showToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Athlete, Rep } from '@/domain/entities';
import { MIN_VALID_SAMPLE_COUNT } from '@/domain/results/repValidity';
import { decodeSamples } from '@/domain/samples';

interface RepCorrections {
  moveRep: (athlete: Athlete) => void;
  discardRep: () => void;
  restoreRep: () => void;
}

/** Each correction of `rep` calls `onCorrected` once it is stored, and offers Undo in a toast. */
export function useRepCorrections(rep: Rep, onCorrected: () => void): RepCorrections {
  const { reps } = useCoachServices().repositories;
  const undoCorrection = useAction('Couldn’t undo the change', (revert: () => Promise<Rep>) =>
    revert(),
  );

  function showUndoToast(title: string, revert: () => Promise<Rep>): void {
    onCorrected();
    showToast(title, { label: 'Undo', onPress: () => undoCorrection.run(revert) });
  }

  const moveRep = useAction('Couldn’t move the rep', async (athlete: Athlete) => {
    await reps.moveRep(rep.id, athlete);
    const formerAthlete = { id: rep.athleteId, bodyMassKg: rep.bodyMassKg };
    showUndoToast(`Rep moved to ${athlete.name}`, () => reps.moveRep(rep.id, formerAthlete));
  });

  const discardRep = useAction('Couldn’t discard the rep', async () => {
    await reps.setRepStatus(rep.id, 'discarded');
    showUndoToast('Rep discarded', () => reps.setRepStatus(rep.id, 'valid'));
  });

  const restoreRep = useAction('Couldn’t restore the rep', async () => {
    const storedRep = await reps.findRepWithSamples(rep.id);
    if (storedRep && decodeSamples(storedRep.samples).length < MIN_VALID_SAMPLE_COUNT) {
      showErrorToast(
        'This rep can’t be restored',
        'The machine sent too few readings for a result.',
      );
      return;
    }
    await reps.setRepStatus(rep.id, 'valid');
    showUndoToast('Rep restored', () => reps.setRepStatus(rep.id, 'discarded'));
  });

  return { moveRep: moveRep.run, discardRep: discardRep.run, restoreRep: restoreRep.run };
}
