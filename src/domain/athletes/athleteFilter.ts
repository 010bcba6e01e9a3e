import type { Athlete } from '@/domain/entities';
import { filterBySearchText } from '@/domain/filterBySearchText';
import { type Collection, isMember } from './athleteCollections';

interface AthleteFilter {
  searchText: string;
  /** An athlete must be a member of every one. */
  collections?: Collection[];
}

export function filterAthletes<T extends Athlete>(
  athletes: T[],
  { searchText, collections = [] }: AthleteFilter,
): T[] {
  const members = athletes.filter((athlete) =>
    collections.every((collection) => isMember(athlete, collection)),
  );
  return filterBySearchText(members, searchText, ({ name }) => name);
}
