import { type Collection, isMember } from './athleteCollections';
import type { Athlete } from './entities';
import { createSearchKey } from './text';

interface AthleteFilter {
  searchText: string;
  /** An athlete must be a member of every one. */
  collections?: Collection[];
}

/** Apostrophes separate words, because iOS types a curly one where a roster has a straight one. */
const WORD_SEPARATOR_PATTERN = /[\s'’,-]+/;

/** Keeps the athletes whose name contains every word of `searchText`, in any order. */
export function filterAthletes<T extends Athlete>(
  athletes: T[],
  { searchText, collections = [] }: AthleteFilter,
): T[] {
  const members = athletes.filter((athlete) =>
    collections.every((collection) => isMember(athlete, collection)),
  );
  if (searchText === '') return members;
  const words = createSearchKey(searchText).split(WORD_SEPARATOR_PATTERN);
  return members.filter(({ name }) => {
    const searchKey = createSearchKey(name);
    return words.every((word) => searchKey.includes(word));
  });
}
