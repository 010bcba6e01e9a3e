import type { UseQueryResult } from '@tanstack/react-query';
import type { Collection } from '@/domain/athletes/athleteCollections';
import type { Athlete, Exercise } from '@/domain/entities';
import { readCollections } from '@/hooks/collectionQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** The records from which a session is put together. */
export interface SetupOptions {
  athletes: Athlete[];
  /** Groups, then tags. */
  collections: Collection[];
  exercises: Exercise[];
}

export function useSetupOptions(): UseQueryResult<SetupOptions> {
  return useDatabaseQuery({
    queryKey: ['setupOptions'],
    tables: ['athletes', 'groups', 'tags', 'exercises'],
    read: async (repositories) => {
      const { group, tag } = await readCollections(repositories);
      return {
        athletes: await repositories.athletes.listAthletes(),
        collections: [...group, ...tag],
        exercises: await repositories.exercises.listExercises(),
      };
    },
  });
}
