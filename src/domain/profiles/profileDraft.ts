import type { Athlete, ProfileFit, ProfilePoint, Rep } from '@/domain/entities';
import { countDistinctLoads, fitProfile, MIN_DISTINCT_LOAD_COUNT } from '@/domain/profile';
import { listValidReps } from '@/domain/results/sessionResults';
import { formatCount } from '@/domain/text';
import { MAX_PROFILE_RUN_COUNT } from './profileLoads';

/** Whether the coach included or excluded a run, by rep id. Other runs follow the default. */
export type RunChoices = Record<string, boolean>;

export interface ProfileRun extends ProfilePoint {
  isIncluded: boolean;
}

/** An athlete's profile while it is being built. */
export interface ProfileDraft {
  athlete: Athlete;
  runs: ProfileRun[];
  /** The included runs. */
  points: ProfilePoint[];
  fit: ProfileFit | null;
  /** Why the draft cannot be saved, in the coach's words. */
  saveProblem: string | null;
}

function describeSaveProblem(points: ProfilePoint[]): string | null {
  const missingCount = MIN_DISTINCT_LOAD_COUNT - countDistinctLoads(points);
  if (points.length === 0) return `Run ${MIN_DISTINCT_LOAD_COUNT} different loads to save.`;
  if (missingCount > 0) return `Run ${formatCount(missingCount, 'more load')} to save.`;
  const excessCount = points.length - MAX_PROFILE_RUN_COUNT;
  return excessCount > 0 ? `Leave out ${formatCount(excessCount, 'run')} to save.` : null;
}

/**
 * Fits the athlete's valid runs among `sessionReps`, which are oldest first.
 * By default, a repeated load replaces the earlier run at that load.
 */
export function createProfileDraft(
  athlete: Athlete,
  sessionReps: Rep[],
  choices: RunChoices,
): ProfileDraft {
  const reps = listValidReps(sessionReps).filter((rep) => rep.athleteId === athlete.id);
  const latestIdsByLoad = new Map(reps.map(({ loadKg, id }) => [loadKg, id]));
  const runs = reps.map(({ id, loadKg, peakSpeedMs }) => ({
    repId: id,
    loadKg,
    peakSpeedMs,
    isIncluded: choices[id] ?? latestIdsByLoad.get(loadKg) === id,
  }));
  const points = runs.flatMap(({ isIncluded, ...point }) => (isIncluded ? point : []));
  return {
    athlete,
    runs,
    points,
    fit: fitProfile(points),
    saveProblem: describeSaveProblem(points),
  };
}
