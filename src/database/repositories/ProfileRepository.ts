import { and, desc, eq, exists, getTableColumns, inArray, ne, not, or, sql } from 'drizzle-orm';
import { createValueTable, IS_VALID_REP } from '@/database/conditions';
import type { NewRecord } from '@/database/records/RecordWriter';
import { profiles, reps } from '@/database/schema';
import type { Profile } from '@/domain/entities';
import { Repository } from './Repository';

export interface ProfileListItem extends Profile {
  /** Whether a rep behind one of the points has since been discarded or moved. */
  hasCorrectedRep: boolean;
}

export const NEWEST_PROFILE_FIRST = [desc(profiles.createdAt), desc(profiles.id)];

export class ProfileRepository extends Repository {
  /** Returns the athlete's profiles, newest first. */
  async listProfiles(athleteId: string): Promise<ProfileListItem[]> {
    const correctedReps = this.query
      .select({ id: reps.id })
      .from(reps)
      .where(
        and(
          sql`${reps.id} in (select value ->> 'repId' from json_each(${profiles.points}))`,
          or(not(IS_VALID_REP), ne(reps.athleteId, profiles.athleteId)),
        ),
      );
    return this.query
      .select({
        ...getTableColumns(profiles),
        hasCorrectedRep: exists(correctedReps).mapWith(Boolean),
      })
      .from(profiles)
      .where(eq(profiles.athleteId, athleteId))
      .orderBy(...NEWEST_PROFILE_FIRST);
  }

  /** Returns the newest profile of each of `athleteIds` that has one. */
  async listLatestProfiles(athleteIds: string[]): Promise<Profile[]> {
    const latestId = this.query
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.athleteId, sql`athlete.value`))
      .orderBy(...NEWEST_PROFILE_FIRST)
      .limit(1);
    const latestIds = sql`(select ${latestId} from ${createValueTable(athleteIds)} athlete)`;
    return this.query.select().from(profiles).where(inArray(profiles.id, latestIds));
  }

  /** Stores the profiles in one transaction, except those of deleted athletes. */
  createProfiles(newProfiles: Omit<NewRecord<Profile>, 'createdAt'>[]): Promise<Profile[]> {
    return this.runWrite((writer) => {
      const records = newProfiles.map((fields) => ({ createdAt: writer.now, ...fields }));
      return writer.saveRecords('profile', records);
    });
  }

  deleteProfile(id: string): Promise<void> {
    return this.runWrite((writer) => writer.deleteRecord('profile', id));
  }
}
