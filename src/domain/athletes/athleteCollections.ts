import { z } from 'zod';
import type { Athlete } from '@/domain/entities';
import { nameSchema } from '@/domain/fieldSchemas';
import { createSearchKey } from '@/domain/text';

export const COLLECTION_KINDS = ['group', 'tag'] as const;
export type CollectionKind = (typeof COLLECTION_KINDS)[number];

/** A group or a tag, for code that treats both alike. */
export interface Collection {
  kind: CollectionKind;
  id: string;
  name: string;
}

export type CollectionsByKind = Record<CollectionKind, Collection[]>;

export interface CollectionFormValues {
  name: string;
  memberIds: string[];
}

/** The athlete field that lists the collections of each kind. */
export const MEMBERSHIP_FIELDS = { group: 'groupIds', tag: 'tagIds' } as const;

export const COLLECTION_LABELS = {
  group: { plural: 'Groups', example: 'Sprint group' },
  tag: { plural: 'Tags', example: 'U18' },
};

export function isMember(athlete: Athlete, { kind, id }: Collection): boolean {
  return athlete[MEMBERSHIP_FIELDS[kind]].includes(id);
}

export function listMembers(athletes: Athlete[], collection: Collection): Athlete[] {
  return athletes.filter((athlete) => isMember(athlete, collection));
}

/** Finds the collection with `name`, ignoring case and accents. */
export function findCollectionByName(
  collections: Collection[],
  name: string,
): Collection | undefined {
  const searchKey = createSearchKey(name);
  return collections.find((collection) => createSearchKey(collection.name) === searchKey);
}

/** `currentName` is always accepted: two offline tablets can each create a collection with it. */
export function createCollectionFormSchema(
  otherCollections: Collection[],
  currentName: string,
): z.ZodType<CollectionFormValues, CollectionFormValues> {
  const isAvailable = (name: string): boolean =>
    name === currentName || !findCollectionByName(otherCollections, name);
  return z.object({
    name: nameSchema.refine(isAvailable, 'You already use this name. Choose another.'),
    memberIds: z.array(z.string()),
  });
}
