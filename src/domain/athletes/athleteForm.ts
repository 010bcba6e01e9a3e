import { uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Athlete } from '@/domain/entities';
import { FIELD_LIMITS } from '@/domain/fieldLimits';
import { createOptionalNumberSchema, formatFieldNumber, nameSchema } from '@/domain/fieldSchemas';
import { createSearchKey, normalizeName } from '@/domain/text';
import type { Units } from '@/domain/units';
import { type Collection, findCollectionByName } from './athleteCollections';

/** The groups or tags chosen in the athlete form. */
export interface CollectionSelection {
  ids: string[];
  /** The names of the collections to create when the form is saved. */
  newNames: string[];
  /** A new name that is typed but not yet added. */
  draftName: string;
}

type Selections = Record<'groups' | 'tags', CollectionSelection>;
type TextFieldName = (typeof ATHLETE_TEXT_FIELDS)[number];

export type AthleteFormValues = Record<TextFieldName, string> & Selections;
export type AthleteFormOutput = Pick<Athlete, TextFieldName> & Selections;

export const ATHLETE_TEXT_FIELDS = ['name', 'bodyMassKg', 'heightCm', 'birthYear'] as const;

export function createAthleteFormSchema(
  units: Units,
  currentYear: number,
): z.ZodType<AthleteFormOutput, AthleteFormValues> {
  const { bodyMassKg, heightCm, birthYear } = FIELD_LIMITS;
  const yearRange = { min: birthYear.min, max: Math.min(birthYear.max, currentYear) };
  return z.object({
    name: nameSchema,
    bodyMassKg: createOptionalNumberSchema({ range: bodyMassKg, unit: units.bodyMass }),
    heightCm: createOptionalNumberSchema({ range: heightCm, unit: units.height }),
    birthYear: createOptionalNumberSchema({ range: yearRange, isInteger: true }),
    groups: z.custom<CollectionSelection>(),
    tags: z.custom<CollectionSelection>(),
  });
}

export function createAthleteFormValues(
  athlete: Athlete | undefined,
  units: Units,
): AthleteFormValues {
  return {
    name: athlete?.name ?? '',
    bodyMassKg: formatFieldNumber(athlete?.bodyMassKg ?? null, units.bodyMass),
    heightCm: formatFieldNumber(athlete?.heightCm ?? null, units.height),
    birthYear: formatFieldNumber(athlete?.birthYear ?? null),
    groups: { ids: athlete?.groupIds ?? [], newNames: [], draftName: '' },
    tags: { ids: athlete?.tagIds ?? [], newNames: [], draftName: '' },
  };
}

/** Selects the one of `collections` that has the draft name, or else adds that name as new. */
export function addDraftName(
  { ids, newNames, draftName }: CollectionSelection,
  collections: Collection[],
): CollectionSelection {
  const name = normalizeName(draftName);
  if (name === '') return { ids, newNames, draftName: '' };
  const collection = findCollectionByName(collections, name);
  if (collection) return { ids: uniq([...ids, collection.id]), newNames, draftName: '' };
  return { ids, newNames: uniqBy([...newNames, name], createSearchKey), draftName: '' };
}
