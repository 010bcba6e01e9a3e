import { groupBy, maxBy } from 'es-toolkit';
import type { Athlete, Rep } from '@/domain/entities';

/** From the highest distinction: the athlete's all-time best, the squad's, the athlete's own. */
type BestKind = 'allTimeBest' | 'sessionBest' | 'athleteBest';

export interface RepResult {
  rep: Rep;
  bestKind: BestKind | null;
}

interface ExerciseResults {
  exerciseId: string;
  exerciseName: string;
  results: RepResult[];
}

export interface AthleteResults {
  athlete: Athlete;
  validRepCount: number;
  exercises: ExerciseResults[];
}

export function listValidReps(reps: readonly Rep[]): Rep[] {
  return reps.filter((rep) => rep.status === 'valid');
}

/** Returns the id of the fastest valid rep of each group; the earlier rep wins a tie. */
function findBestIds(reps: readonly Rep[], getGroupKey: (rep: Rep) => string): Set<string> {
  const groups = Object.values(groupBy(listValidReps(reps), getGroupKey));
  return new Set(groups.flatMap((group) => maxBy(group, (rep) => rep.peakSpeedMs)?.id ?? []));
}

/** Groups a session's `reps`, which are oldest first, by athlete and exercise, and marks bests. */
export function groupSessionResults(
  athletes: readonly Athlete[],
  reps: readonly Rep[],
  allTimeBests: readonly Rep[],
): AthleteResults[] {
  const allTimeBestIds = new Set(allTimeBests.map((rep) => rep.id));
  const sessionBestIds = findBestIds(reps, (rep) => rep.exerciseId);
  const athleteBestIds = findBestIds(reps, (rep) => `${rep.athleteId}/${rep.exerciseId}`);

  function getBestKind({ id }: Rep): BestKind | null {
    if (allTimeBestIds.has(id)) return 'allTimeBest';
    if (sessionBestIds.has(id)) return 'sessionBest';
    return athleteBestIds.has(id) ? 'athleteBest' : null;
  }

  const repsByAthleteId = groupBy(reps, (rep) => rep.athleteId);
  return athletes.map((athlete) => {
    const athleteReps = repsByAthleteId[athlete.id] ?? [];
    const exerciseGroups = Object.entries(groupBy(athleteReps, (rep) => rep.exerciseId));
    return {
      athlete,
      validRepCount: listValidReps(athleteReps).length,
      exercises: exerciseGroups.map(([exerciseId, exerciseReps]) => ({
        exerciseId,
        exerciseName: exerciseReps[0]?.exerciseName ?? '',
        results: exerciseReps.map((rep) => ({ rep, bestKind: getBestKind(rep) })),
      })),
    };
  });
}
