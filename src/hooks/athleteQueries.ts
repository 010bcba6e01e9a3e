import type { UseQueryResult } from '@tanstack/react-query';
import type { AthleteListItem } from '@/database/repositories/AthleteRepository';
import type { CollectionsByKind } from '@/domain/athletes/athleteCollections';
import type { Athlete } from '@/domain/entities';
import { readCollections } from './collectionQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface AthleteDirectory {
  athletes: AthleteListItem[];
  collections: CollectionsByKind;
}

export function useAthletes(): UseQueryResult<AthleteListItem[]> {
  return useDatabaseQuery({
    queryKey: ['athletes'],
    tables: ['athletes', 'profiles'],
    read: ({ athletes }) => athletes.listAthletes(),
  });
}

export function useAthlete(id: string): UseQueryResult<Athlete | null> {
  return useDatabaseQuery({
    queryKey: ['athlete', id],
    tables: ['athletes'],
    read: ({ athletes }) => athletes.findAthlete(id),
  });
}

/** Reads every athlete, group and tag. */
export function useAthleteDirectory(): UseQueryResult<AthleteDirectory> {
  return useDatabaseQuery({
    queryKey: ['athleteDirectory'],
    tables: ['athletes', 'profiles', 'groups', 'tags'],
    read: async (repositories) => ({
      athletes: await repositories.athletes.listAthletes(),
      collections: await readCollections(repositories),
    }),
  });
}
