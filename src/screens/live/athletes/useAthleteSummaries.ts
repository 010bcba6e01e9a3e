import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Athlete, Rep, Timestamp } from '@/domain/entities';
import { rankAthletes } from '@/domain/results/ranking';
import { listValidReps } from '@/domain/results/sessionResults';
import { useSessionState } from '@/screens/control/SessionContext';
import { useRepHistory } from '../useRepHistory';

export interface AthleteSummary {
  athlete: Athlete;
  /** The latest valid rep of the selected exercise. */
  latestRep: Rep | undefined;
  /** When the latest rep of any exercise ended. A discarded rep was an effort too. */
  restStartedAt: Timestamp | undefined;
  /** Whether `latestRep` is the athlete's all-time best. */
  hasAllTimeBest: boolean;
}

export function useAthleteSummaries(): AthleteSummary[] {
  const athletes = useSessionState((state) => state.athletes);
  const reps = useSessionState((state) => state.reps);
  const history = useRepHistory();
  return useMemo(() => {
    const repsByAthleteId = groupBy(reps, (rep) => rep.athleteId);
    const validReps = listValidReps(history.sessionReps);
    const validRepsByAthleteId = groupBy(validReps, (rep) => rep.athleteId);
    const records = rankAthletes(history, 'peakSpeed').filter((entry) => entry.isAllTimeBest);
    return athletes.map((athlete) => {
      const latestRep = validRepsByAthleteId[athlete.id]?.at(-1);
      return {
        athlete,
        latestRep,
        restStartedAt: repsByAthleteId[athlete.id]?.at(-1)?.recordedAt,
        hasAllTimeBest: records.some(({ rep }) => rep === latestRep),
      };
    });
  }, [athletes, history, reps]);
}
