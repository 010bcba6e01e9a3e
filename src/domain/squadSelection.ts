import { xor } from 'es-toolkit';
import { type Collection, isMember } from './athleteCollections';
import type { Athlete } from './entities';

/** A club up to this size usually trains together, so everyone starts selected. */
const MAX_PRESELECTED_COUNT = 40;

export function listDefaultSquadIds(athletes: Athlete[]): string[] {
  return athletes.length <= MAX_PRESELECTED_COUNT ? athletes.map(({ id }) => id) : [];
}

/** Returns the ids of the athletes who are in at least one of `collections`. */
export function listMemberIds(athletes: Athlete[], collections: Collection[]): string[] {
  return athletes
    .filter((athlete) => collections.some((collection) => isMember(athlete, collection)))
    .map(({ id }) => id);
}

/** Returns the name of the first of `collections` whose members are exactly `squadIds`. */
export function findSquadName(
  squadIds: string[],
  athletes: Athlete[],
  collections: Collection[],
): string | null {
  const isExactMatch = (collection: Collection): boolean =>
    xor(listMemberIds(athletes, [collection]), squadIds).length === 0;
  return collections.find(isExactMatch)?.name ?? null;
}
