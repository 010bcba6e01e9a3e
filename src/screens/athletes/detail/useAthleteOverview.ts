import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { type AthleteOverview, readAthleteOverview } from './readAthleteOverview';

export function useAthleteOverview(athleteId: string): UseQueryResult<AthleteOverview | null> {
  return useDatabaseQuery({
    queryKey: ['athleteOverview', athleteId],
    tables: ['athletes', 'groups', 'tags', 'exercises', 'targets', 'sessions', 'reps', 'profiles'],
    read: (repositories) => readAthleteOverview(repositories, athleteId),
    // Beside the list, a skeleton would flash between two athletes.
    keepsPreviousData: true,
  });
}
