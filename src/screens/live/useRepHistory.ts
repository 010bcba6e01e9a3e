import { useMemo } from 'react';
import type { RepHistory } from '@/domain/results/ranking';
import { useBests } from '@/hooks/repQueries';
import { useSessionState } from '@/screens/control/SessionContext';

/** Returns the reps and earlier bests of the focused lane's exercise. */
export function useRepHistory(): RepHistory {
  const sessionId = useSessionState((state) => state.session.id);
  const athleteIds = useSessionState((state) => state.session.athleteIds);
  const exerciseIds = useSessionState((state) => state.session.exerciseIds);
  const exerciseId = useSessionState((state) => state.focusedLane.exercise?.id);
  const reps = useSessionState((state) => state.reps);
  // All exercises are read at once, so that switching between them never waits for storage.
  const bestsQuery = useBests({ athleteIds, exerciseIds, excludedSessionId: sessionId });
  // The runs of a profile are measurements at rising loads, so they set no records.
  const isProfile = useSessionState((state) => state.session.kind === 'profile');
  const bests = isProfile ? undefined : bestsQuery.data;
  return useMemo(
    () => ({
      sessionReps: reps.filter((rep) => rep.exerciseId === exerciseId),
      priorBests: bests?.filter((rep) => rep.exerciseId === exerciseId) ?? null,
    }),
    [bests, exerciseId, reps],
  );
}
