import { orderBy } from 'es-toolkit';
import type { Profile, ProfileFit, Rep } from '@/domain/entities';
import { predictSpeed } from '@/domain/profile';

/** A sprinter is within about 3% of top speed after the distance covered in this time at it. */
const RUN_UP_TIME_S = 2.5;
/** Close to `l0` the predicted speed is so small that a percentage of it has no meaning. */
const MIN_PREDICTED_FRACTION_OF_V0 = 0.1;
const DRIFT_REP_COUNT = 5;
const DRIFT_THRESHOLD_PCT = 5;

/** Returns the load on the athlete: `rep.loadKg` is per machine. */
export function getTotalLoad(rep: Pick<Rep, 'loadKg' | 'machineIds'>): number {
  return rep.loadKg * Math.max(rep.machineIds.length, 1);
}

/** Returns the profile that `rep` is a run of or else, of `profiles` (newest first), the last before it. */
export function findProfileForRep(rep: Rep, profiles: readonly Profile[]): Profile | undefined {
  return profiles.find(
    ({ createdAt, points }) =>
      createdAt <= rep.recordedAt || points.some(({ repId }) => repId === rep.id),
  );
}

/**
 * Returns the percentage by which `rep` was faster (positive) or slower than `profile` predicts.
 * Null unless `rep` is a valid resisted sprint that was long enough to reach top speed.
 */
export function calculateProfileDeviation(rep: Rep, profile: ProfileFit): number | null {
  const isResistedSprint = rep.category === 'sprint' && rep.mode === 'resisted';
  if (rep.status !== 'valid' || !isResistedSprint || profile.slope <= 0) return null;
  const predictedSpeedMs = predictSpeed(profile, getTotalLoad(rep));
  if (predictedSpeedMs < MIN_PREDICTED_FRACTION_OF_V0 * profile.v0) return null;
  const sprintDistanceM = Math.min(rep.exerciseDistanceM ?? Infinity, rep.distanceM ?? Infinity);
  if (sprintDistanceM < RUN_UP_TIME_S * Math.min(predictedSpeedMs, rep.peakSpeedMs)) return null;
  return (rep.peakSpeedMs / predictedSpeedMs - 1) * 100;
}

/** Returns "3% under profile", "2% over profile" or "On profile". */
export function formatProfileDeviation(deviationPct: number): string {
  const magnitudePct = Math.round(Math.abs(deviationPct));
  if (magnitudePct === 0) return 'On profile';
  return `${magnitudePct}% ${deviationPct < 0 ? 'under' : 'over'} profile`;
}

/** Returns whether the athlete's latest sprints since `profile` all depart from it the same way. */
export function shouldSuggestNewProfile(profile: Profile, reps: readonly Rep[]): boolean {
  const laterReps = reps.filter(
    (rep) => rep.athleteId === profile.athleteId && rep.recordedAt > profile.createdAt,
  );
  const deviations = orderBy(laterReps, ['recordedAt'], ['desc'])
    .flatMap((rep) => calculateProfileDeviation(rep, profile) ?? [])
    .slice(0, DRIFT_REP_COUNT);
  return (
    deviations.length === DRIFT_REP_COUNT &&
    (deviations.every((deviationPct) => deviationPct >= DRIFT_THRESHOLD_PCT) ||
      deviations.every((deviationPct) => deviationPct <= -DRIFT_THRESHOLD_PCT))
  );
}
