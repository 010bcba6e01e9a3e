import { compact } from 'es-toolkit';
import type { Rep } from '@/domain/entities';
import {
  assessRep,
  findAthleteBest,
  findBestAtLoad,
  type LoadCondition,
  type RepAssessment,
} from '@/domain/results/ranking';
import { useBest } from '@/hooks/repQueries';
import { useSessionState } from '@/screens/control/SessionContext';
import type { LaneState } from '@/services/training/sessionState';
import { useRepHistory } from '../useRepHistory';

function getPlannedCondition({
  athlete,
  exercise,
  settings,
  bodySide,
}: LaneState): LoadCondition | null {
  if (!athlete || !exercise || !settings) return null;
  const { mode, loadKg } = settings;
  return { athleteId: athlete.id, exerciseId: exercise.id, mode, loadKg, bodySide };
}

/** Returns the bests against which `rep`, or without it the lane's next rep, is measured. */
export function useComparison(lane: LaneState, rep: Rep | undefined): RepAssessment {
  const excludedSessionId = useSessionState((state) => state.session.id);
  const { sessionReps, priorBests } = useRepHistory();
  const condition = rep ?? getPlannedCondition(lane);
  const priorBestAtLoad = useBest(
    condition && {
      athleteId: condition.athleteId,
      exerciseId: condition.exerciseId,
      load: { mode: condition.mode, loadKg: condition.loadKg, bodySide: condition.bodySide },
      excludedSessionId,
    },
  ).data;
  const knownBests = priorBests && compact([...priorBests, priorBestAtLoad]);
  if (rep) return assessRep(rep, { sessionReps, priorBests: knownBests });

  const previousReps = knownBests ? [...knownBests, ...sessionReps] : [];
  return {
    record: null,
    previousBest: lane.athlete ? findAthleteBest(previousReps, lane.athlete.id) : undefined,
    previousBestAtLoad: condition ? findBestAtLoad(previousReps, condition) : undefined,
  };
}
