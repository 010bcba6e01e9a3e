import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  lt,
  max,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import { createValueTable, IS_VALID_REP } from '@/database/conditions';
import { createPage, type Page, type PageRequest } from '@/database/paging';
import { readRepsWithSamples } from '@/database/records/recordRows';
import type { NewRecord } from '@/database/records/RecordWriter';
import { reps } from '@/database/schema';
import type { Athlete, Rep, RepWithSamples, Timestamp } from '@/domain/entities';
import { Repository } from './Repository';

/** Selects the reps that match every given field; an empty filter selects all. */
export type RepFilter = Partial<Pick<Rep, 'sessionId' | 'athleteId' | 'exerciseId'>>;

export type AthleteExercise = Pick<Rep, 'athleteId' | 'exerciseId'>;

interface BestScope {
  /** Gives the best of the other sessions. */
  excludedSessionId?: string;
}

export interface BestRequest extends AthleteExercise, BestScope {
  /** Gives the best at this load. */
  load?: Pick<Rep, 'mode' | 'loadKg' | 'bodySide'>;
}

export interface BestsRequest extends BestScope {
  athleteIds: string[];
  exerciseIds: string[];
}

const MAX_TREND_LENGTH = 200;
const RECENT_SPRINT_COUNT = 20;
/** Equalling a best does not replace it. */
const BEST_FIRST = [desc(reps.peakSpeedMs), reps.recordedAt];

function matchesFilter({ sessionId, athleteId, exerciseId }: RepFilter): SQL | undefined {
  return and(
    sessionId === undefined ? undefined : eq(reps.sessionId, sessionId),
    athleteId === undefined ? undefined : eq(reps.athleteId, athleteId),
    exerciseId === undefined ? undefined : eq(reps.exerciseId, exerciseId),
  );
}

function isValidRepOf(
  athleteId: string | SQL,
  exerciseId: string | SQL,
  excludedSessionId?: string,
): SQL | undefined {
  return and(
    IS_VALID_REP,
    eq(reps.athleteId, athleteId),
    eq(reps.exerciseId, exerciseId),
    excludedSessionId === undefined ? undefined : ne(reps.sessionId, excludedSessionId),
  );
}

export class RepRepository extends Repository {
  async findRepWithSamples(id: string): Promise<RepWithSamples | null> {
    const [rep] = await readRepsWithSamples(this.query, [id]);
    return rep ?? null;
  }

  /** Returns the session's valid and discarded reps, oldest first. */
  async listSessionReps(sessionId: string): Promise<Rep[]> {
    return this.query
      .select()
      .from(reps)
      .where(eq(reps.sessionId, sessionId))
      .orderBy(reps.recordedAt, reps.id);
  }

  /** Returns a page of valid and discarded reps, by default oldest first. */
  async listRepPage(
    filter: RepFilter,
    { cursor, limit, isNewestFirst = false }: PageRequest & { isNewestFirst?: boolean },
  ): Promise<Page<Rep>> {
    const [direction, comparison] = isNewestFirst ? [desc, lt] : [asc, gt];
    const isAfterCursor = cursor
      ? comparison(sql`(${reps.recordedAt}, ${reps.id})`, sql`(${cursor.timestamp}, ${cursor.id})`)
      : undefined;
    const rows = await this.query
      .select()
      .from(reps)
      .where(and(matchesFilter(filter), isAfterCursor))
      .orderBy(direction(reps.recordedAt), direction(reps.id))
      .limit(limit + 1);
    return createPage(rows, limit, ({ recordedAt }) => recordedAt);
  }

  /** Counts valid and discarded reps. */
  async countReps(filter: RepFilter): Promise<number> {
    const [row] = await this.query
      .select({ repCount: count() })
      .from(reps)
      .where(matchesFilter(filter));
    return row?.repCount ?? 0;
  }

  async findBest({
    athleteId,
    exerciseId,
    load,
    excludedSessionId,
  }: BestRequest): Promise<Rep | null> {
    const isAtLoad =
      load &&
      and(
        eq(reps.mode, load.mode),
        eq(reps.loadKg, load.loadKg),
        sql`${reps.bodySide} is ${load.bodySide}`,
      );
    const [rep] = await this.query
      .select()
      .from(reps)
      .where(and(isValidRepOf(athleteId, exerciseId, excludedSessionId), isAtLoad))
      .orderBy(...BEST_FIRST)
      .limit(1);
    return rep ?? null;
  }

  /** Returns the best rep of each pair of athlete and exercise, with one index seek per pair. */
  async listBests({ athleteIds, exerciseIds, excludedSessionId }: BestsRequest): Promise<Rep[]> {
    const bestId = this.query
      .select({ id: reps.id })
      .from(reps)
      .where(isValidRepOf(sql`athlete.value`, sql`exercise.value`, excludedSessionId))
      .orderBy(...BEST_FIRST)
      .limit(1);
    const pairs = sql`${createValueTable(athleteIds)} athlete, ${createValueTable(exerciseIds)} exercise`;
    return this.query
      .select()
      .from(reps)
      .where(inArray(reps.id, sql`(select ${bestId} from ${pairs})`))
      .orderBy(desc(reps.recordedAt));
  }

  /** Returns the athlete's best rep in each exercise, deleted exercises included; newest first. */
  async listAthleteBests(athleteId: string): Promise<Rep[]> {
    const rows = await this.query
      .selectDistinct({ id: reps.exerciseId })
      .from(reps)
      .where(and(IS_VALID_REP, eq(reps.athleteId, athleteId)));
    return this.listBests({ athleteIds: [athleteId], exerciseIds: rows.map(({ id }) => id) });
  }

  /** Returns the best rep of each of the latest `MAX_TREND_LENGTH` sessions, oldest first. */
  async listTrend({ athleteId, exerciseId }: AthleteExercise): Promise<Rep[]> {
    const rows = await this.query
      // With max() in a query, SQLite takes the unaggregated columns from the maximal row.
      .select({ bestSpeedMs: max(reps.peakSpeedMs), rep: getTableColumns(reps) })
      .from(reps)
      .where(isValidRepOf(athleteId, exerciseId))
      .groupBy(reps.sessionId)
      .orderBy(desc(reps.recordedAt))
      .limit(MAX_TREND_LENGTH);
    return rows.map(({ rep }) => rep).reverse();
  }

  /** Returns the athlete's latest valid resisted sprints after `recordedAfter`, newest first. */
  async listRecentSprints(athleteId: string, recordedAfter: Timestamp): Promise<Rep[]> {
    const isResistedSprint = and(eq(reps.category, 'sprint'), eq(reps.mode, 'resisted'));
    return this.query
      .select()
      .from(reps)
      .where(
        and(
          eq(reps.athleteId, athleteId),
          gt(reps.recordedAt, recordedAfter),
          IS_VALID_REP,
          isResistedSprint,
        ),
      )
      .orderBy(desc(reps.recordedAt))
      .limit(RECENT_SPRINT_COUNT);
  }

  /** Returns the stored rep without its samples, or null if its athlete has been deleted. */
  createRep(newRep: NewRecord<RepWithSamples>): Promise<Rep | null> {
    const { samples, ...fields } = newRep;
    return this.runWrite(async (writer) => {
      const [rep] = await writer.saveRecords('rep', [newRep]);
      return rep ? { ...fields, id: rep.id, updatedAt: rep.updatedAt } : null;
    });
  }

  /**
   * Moves the rep to `athlete`, whose body mass replaces the recorded one. To undo a move, pass the
   * rep's former `athleteId` and `bodyMassKg`.
   */
  moveRep(id: string, athlete: Pick<Athlete, 'id' | 'bodyMassKg'>): Promise<Rep> {
    const changes = { athleteId: athlete.id, bodyMassKg: athlete.bodyMassKg };
    return this.runWrite((writer) => writer.updateRecord('rep', id, changes));
  }

  /** Discards or restores the rep. */
  setRepStatus(id: string, status: Rep['status']): Promise<Rep> {
    return this.runWrite((writer) => writer.updateRecord('rep', id, { status }));
  }
}
