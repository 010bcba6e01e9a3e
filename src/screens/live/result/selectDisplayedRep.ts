import type { Rep } from '@/domain/entities';
import { isRepInProgress } from '@/domain/machines/controlStatus';
import type { SessionState } from '@/services/training/sessionState';

/**
 * Returns the finished rep that the result card shows: the lane's last one, even after the lane
 * has advanced, or otherwise the selected athlete's latest. From Arm on there is none.
 */
export function selectDisplayedRep(
  { focusedLane, reps }: SessionState,
  dismissedRepId: string | undefined,
): Rep | undefined {
  const { status, lastResult, athlete, exercise } = focusedLane;
  if (isRepInProgress(status)) return undefined;
  const lastRep = lastResult?.rep;
  if (lastRep && lastRep.id !== dismissedRepId && lastRep.exerciseId === exercise?.id)
    return lastRep;
  return reps.findLast((rep) => rep.athleteId === athlete?.id && rep.exerciseId === exercise?.id);
}
