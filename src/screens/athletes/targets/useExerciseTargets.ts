import type { UseQueryResult } from '@tanstack/react-query';
import { type ExerciseTarget, listExerciseTargets } from '@/domain/athletes/athleteTargets';
import type { Athlete } from '@/domain/entities';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

interface AthleteTargets {
  athlete: Athlete;
  exerciseTargets: ExerciseTarget[];
}

/** Reads the athlete's target in every exercise; null if the athlete is deleted. */
export function useExerciseTargets(athleteId: string): UseQueryResult<AthleteTargets | null> {
  return useDatabaseQuery({
    queryKey: ['exerciseTargets', athleteId],
    tables: ['athletes', 'exercises', 'targets', 'profiles'],
    async read(repositories) {
      const [athlete, exercises, targets, [profile = null]] = await Promise.all([
        repositories.athletes.findAthlete(athleteId),
        repositories.exercises.listExercises(),
        repositories.targets.listTargets([athleteId]),
        repositories.profiles.listLatestProfiles([athleteId]),
      ]);
      return (
        athlete && {
          athlete,
          exerciseTargets: listExerciseTargets({ athlete, profile }, exercises, targets),
        }
      );
    },
  });
}
