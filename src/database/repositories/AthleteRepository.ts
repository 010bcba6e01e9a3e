import { eq, getTableColumns, sql } from 'drizzle-orm';
import { chunk, uniq, without } from 'es-toolkit';
import { readRecords, ROWS_PER_INSERT } from '@/database/records/recordRows';
import type { RecordFields } from '@/database/records/RecordWriter';
import { athletes, profiles } from '@/database/schema';
import type { Athlete } from '@/domain/entities';
import { ensureNames } from './ensureNames';
import { NEWEST_PROFILE_FIRST } from './ProfileRepository';
import { Repository } from './Repository';
import { sortByName } from './sortByName';

type AthleteFields = Omit<RecordFields<Athlete>, 'createdAt'>;

export interface AthleteListItem extends Athlete {
  /** The `v0` of the athlete's latest profile. */
  latestV0: number | null;
}

interface ImportedAthlete extends Omit<AthleteFields, 'groupIds' | 'tagIds'> {
  groupNames: string[];
  tagLabels: string[];
}

interface MembershipChange {
  field: 'groupIds' | 'tagIds';
  /** The id of the group or tag. */
  id: string;
  addedAthleteIds: string[];
  removedAthleteIds: string[];
}

function resolveIds(names: string[], idsByName: Map<string, string>): string[] {
  return uniq(names.flatMap((name) => idsByName.get(name) ?? []));
}

export class AthleteRepository extends Repository {
  /** Returns every athlete, sorted by name. */
  async listAthletes(): Promise<AthleteListItem[]> {
    const latestV0 = this.query
      .select({ v0: profiles.v0 })
      .from(profiles)
      .where(eq(profiles.athleteId, athletes.id))
      .orderBy(...NEWEST_PROFILE_FIRST)
      .limit(1);
    const rows = await this.query
      .select({ ...getTableColumns(athletes), latestV0: sql<number | null>`${latestV0}` })
      .from(athletes);
    return sortByName(rows, ({ name }) => name);
  }

  /** Returns the athletes in the order of `ids`, without the deleted ones. */
  async listAthletesByIds(ids: string[]): Promise<Athlete[]> {
    const rows = await readRecords(this.query, 'athlete', ids);
    const athletesById = new Map(rows.map((athlete) => [athlete.id, athlete]));
    return ids.flatMap((id) => athletesById.get(id) ?? []);
  }

  async findAthlete(id: string): Promise<Athlete | null> {
    const [athlete] = await readRecords(this.query, 'athlete', [id]);
    return athlete ?? null;
  }

  createAthlete(fields: AthleteFields): Promise<Athlete> {
    return this.runWrite((writer) =>
      writer.saveRecord('athlete', { createdAt: writer.now, ...fields }),
    );
  }

  /** Creates the athletes, and the groups and tags that do not exist yet, in one transaction. */
  importAthletes(
    importedAthletes: ImportedAthlete[],
    onProgress?: (writtenCount: number) => void | Promise<void>,
  ): Promise<void> {
    const allGroupNames = importedAthletes.flatMap(({ groupNames }) => groupNames);
    const allTagLabels = importedAthletes.flatMap(({ tagLabels }) => tagLabels);
    return this.runWrite(async (writer, reader) => {
      const groupIds = await ensureNames(writer, reader, { entity: 'group', names: allGroupNames });
      const tagIds = await ensureNames(writer, reader, { entity: 'tag', names: allTagLabels });
      let writtenCount = 0;
      for (const batch of chunk(importedAthletes, ROWS_PER_INSERT)) {
        const newAthletes = batch.map((athlete) => ({
          name: athlete.name,
          bodyMassKg: athlete.bodyMassKg,
          heightCm: athlete.heightCm,
          birthYear: athlete.birthYear,
          groupIds: resolveIds(athlete.groupNames, groupIds),
          tagIds: resolveIds(athlete.tagLabels, tagIds),
          createdAt: writer.now,
        }));
        await writer.saveRecords('athlete', newAthletes);
        writtenCount += batch.length;
        await onProgress?.(writtenCount);
      }
    });
  }

  updateAthlete(id: string, changes: Partial<AthleteFields>): Promise<Athlete> {
    return this.runWrite((writer) => writer.updateRecord('athlete', id, changes));
  }

  /** Adds athletes to a group or tag and removes others from it, in one transaction. */
  updateMembership({
    field,
    id,
    addedAthleteIds,
    removedAthleteIds,
  }: MembershipChange): Promise<void> {
    return this.runWrite(async (writer, reader) => {
      const addedAthletes = await readRecords(reader, 'athlete', addedAthleteIds);
      const removedAthletes = await readRecords(reader, 'athlete', removedAthleteIds);
      await writer.saveRecords('athlete', [
        ...addedAthletes.map((athlete) => ({ ...athlete, [field]: uniq([...athlete[field], id]) })),
        ...removedAthletes.map((athlete) => ({ ...athlete, [field]: without(athlete[field], id) })),
      ]);
    });
  }

  /** Deletes the athlete with their reps, profiles and targets. */
  async deleteAthlete(id: string): Promise<void> {
    await this.runWrite((writer) => writer.deleteRecord('athlete', id));
    await this.dependencies.database.truncateLog();
  }
}
