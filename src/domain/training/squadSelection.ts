import { difference, union, xor, xorBy } from 'es-toolkit';
import { type Collection, isMember } from '@/domain/athletes/athleteCollections';
import type { Athlete } from '@/domain/entities';

export interface SquadSelection {
  athleteIds: string[];
  /** The groups and tags whose members were selected, before any individual change. */
  collections: Collection[];
}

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

/** The first collection replaces the selection. Further ones keep the individual changes. */
export function toggleCollection(
  squad: SquadSelection,
  collection: Collection,
  athletes: Athlete[],
): SquadSelection {
  const collections = xorBy(squad.collections, [collection], ({ id }) => id);
  const memberIds = listMemberIds(athletes, collections);
  if (squad.collections.length === 0) return { collections, athleteIds: memberIds };
  const previousMemberIds = listMemberIds(athletes, squad.collections);
  const keptIds = difference(squad.athleteIds, difference(previousMemberIds, memberIds));
  return { collections, athleteIds: union(keptIds, difference(memberIds, previousMemberIds)) };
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
