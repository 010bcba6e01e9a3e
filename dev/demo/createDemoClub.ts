import { getYear, subDays } from 'date-fns';
import { v5 as createUuidV5 } from 'uuid';
import { createTargetId } from '@/database/repositories/TargetRepository';
import { CLEARED_TARGET } from '@/domain/athletes/athleteTargets';
import type { Athlete, Exercise, Group, Tag, Target } from '@/domain/entities';
import { DEMO_EXERCISES, DEMO_TARGETS, SEASON_LENGTH_DAYS } from './demoProgram';
import { DEMO_ROSTER, GROUP_NAMES, type RosterEntry, TAG_LABELS } from './demoRoster';

const DEMO_ID_NAMESPACE = 'c3a1f0de-6b7c-4e52-8d19-5f2e7a40b9d6';

export interface DemoMember {
  athlete: Athlete;
  entry: RosterEntry;
}

export interface DemoClub {
  groups: Group[];
  tags: Tag[];
  members: DemoMember[];
  exercises: Exercise[];
  targets: Target[];
}

/** Derives an id from `name`, so that records refer to each other by name. */
export function createDemoId(name: string): string {
  return createUuidV5(name, DEMO_ID_NAMESPACE);
}

/** Returns the records that exist from the start of the season that ends at `now`. */
export function createDemoClub(now: number): DemoClub {
  const updatedAt = subDays(now, SEASON_LENGTH_DAYS).toISOString();
  return {
    groups: GROUP_NAMES.map((name) => ({ id: createDemoId(name), name, updatedAt })),
    tags: TAG_LABELS.map((label) => ({ id: createDemoId(label), label, updatedAt })),
    exercises: DEMO_EXERCISES.map((fields) => ({
      ...fields,
      id: createDemoId(fields.name),
      updatedAt,
    })),
    members: DEMO_ROSTER.map((entry) => ({
      entry,
      athlete: {
        id: createDemoId(entry.name),
        name: entry.name,
        bodyMassKg: entry.bodyMassKg,
        heightCm: entry.heightCm,
        birthYear: getYear(now) - entry.age,
        groupIds: [createDemoId(entry.groupName)],
        tagIds: entry.tagLabels.map(createDemoId),
        createdAt: updatedAt,
        updatedAt,
      },
    })),
    targets: DEMO_TARGETS.map(([athleteName, exerciseName, values]) => {
      const key = { athleteId: createDemoId(athleteName), exerciseId: createDemoId(exerciseName) };
      return {
        ...key,
        ...CLEARED_TARGET,
        ...values,
        isAssisted: false,
        id: createTargetId(key),
        updatedAt,
      };
    }),
  };
}
