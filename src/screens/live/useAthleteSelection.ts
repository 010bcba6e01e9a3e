import { useCallback, useState } from 'react';
import { useTrainingSession } from '@/screens/control/SessionContext';

interface AthleteSelection {
  dismissedRepId: string | undefined;
  selectAthlete: (athleteId: string) => void;
}

/** The last result outlasts an automatic advance, but not the coach's own choice of athlete. */
export function useAthleteSelection(): AthleteSelection {
  const session = useTrainingSession();
  const [dismissedRepId, setDismissedRepId] = useState<string>();
  const selectAthlete = useCallback(
    (athleteId: string) => {
      setDismissedRepId(session.state.getValue().focusedLane.lastResult?.rep.id);
      session.controls.selectAthlete(athleteId);
    },
    [session],
  );
  return { dismissedRepId, selectAthlete };
}
