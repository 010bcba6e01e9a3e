import type { Exercise, Target } from '@/domain/entities';

/**
 * Returns the athlete's target in `exercise`. One that was set while the exercise resisted does not
 * apply while it assists, or the reverse: another tablet may have changed the exercise meanwhile.
 */
export function findTarget(
  targets: Target[],
  athleteId: string,
  exercise: Pick<Exercise, 'id' | 'mode'>,
): Target | null {
  const target = targets.find(
    (candidate) => candidate.athleteId === athleteId && candidate.exerciseId === exercise.id,
  );
  return target?.isAssisted === (exercise.mode === 'assisted') ? target : null;
}
