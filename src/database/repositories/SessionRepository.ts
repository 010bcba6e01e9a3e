import { and, count, desc, eq, inArray, max, ne, or, type SQL, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { IS_VALID_REP, isOneOf } from '@/database/conditions';
import { createPage, type Page, type PageRequest } from '@/database/paging';
import { readRecords } from '@/database/records/recordRows';
import type { NewRecord, RecordChanges } from '@/database/records/RecordWriter';
import { reps, sessions } from '@/database/schema';
import type { Rep, Session } from '@/domain/entities';
import { Repository } from './Repository';

/** A session with the totals of its valid reps. */
export interface SessionSummary extends Session {
  repCount: number;
  exerciseNames: string[];
  /** The rep with the highest peak speed. */
  bestRep: Rep | null;
}

interface HistoryRequest extends PageRequest {
  /** Restricts the sessions and their totals to this athlete's reps. */
  athleteId?: string;
}

const NEWEST_FIRST = [desc(sessions.startedAt), desc(sessions.id)];

export class SessionRepository extends Repository {
  async findSession(id: string): Promise<Session | null> {
    const [session] = await readRecords(this.query, 'session', [id]);
    return session ?? null;
  }

  /** Returns `limit` ended sessions, newest first. The first page starts with the active ones. */
  async listHistory({ athleteId, cursor, limit }: HistoryRequest): Promise<Page<SessionSummary>> {
    const isInScope = athleteId === undefined ? undefined : this.hasRepOf(athleteId);
    const isAfterCursor = cursor
      ? sql`(${sessions.startedAt}, ${sessions.id}) < (${cursor.timestamp}, ${cursor.id})`
      : undefined;
    // One statement, so that a session that ends meanwhile is not listed twice.
    const endedIds = this.query
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(ne(sessions.status, 'active'), isInScope, isAfterCursor))
      .orderBy(...NEWEST_FIRST)
      .limit(limit + 1);
    const isActive = cursor ? undefined : and(eq(sessions.status, 'active'), isInScope);
    const rows = await this.query
      .select()
      .from(sessions)
      .where(or(inArray(sessions.id, endedIds), isActive))
      .orderBy(...NEWEST_FIRST);
    const [activeSessions, endedSessions] = partition(rows, ({ status }) => status === 'active');
    const { items, nextCursor } = createPage(endedSessions, limit, ({ startedAt }) => startedAt);
    return {
      items: await this.summarizeSessions([...activeSessions, ...items], athleteId),
      nextCursor,
    };
  }

  createSession(fields: NewRecord<Session>): Promise<Session> {
    return this.runWrite((writer) => writer.saveRecord('session', fields));
  }

  updateSession(id: string, changes: RecordChanges<Session>): Promise<Session> {
    return this.runWrite((writer) => writer.updateRecord('session', id, changes));
  }

  private hasRepOf(athleteId: string): SQL {
    return inArray(
      sessions.id,
      this.query.select({ id: reps.sessionId }).from(reps).where(eq(reps.athleteId, athleteId)),
    );
  }

  private async summarizeSessions(
    pageSessions: Session[],
    athleteId: string | undefined,
  ): Promise<SessionSummary[]> {
    const sessionIds = pageSessions.map(({ id }) => id);
    const isInScope = athleteId === undefined ? undefined : eq(reps.athleteId, athleteId);
    const totals = this.query
      .select({
        repCount: count().as('rep_count'),
        exerciseNames: sql`json_group_array(distinct ${reps.exerciseName})`
          .mapWith((json: string) => JSON.parse(json) as string[])
          .as('exercise_names'),
        // With max() in a query, SQLite takes the unaggregated columns from the maximal row.
        bestSpeedMs: max(reps.peakSpeedMs).as('best_speed_ms'),
        bestRepId: reps.id,
      })
      .from(reps)
      .where(and(isOneOf(reps.sessionId, sessionIds), IS_VALID_REP, isInScope))
      .groupBy(reps.sessionId)
      .as('totals');
    const rows = await this.query
      .select({ repCount: totals.repCount, exerciseNames: totals.exerciseNames, bestRep: reps })
      .from(totals)
      .innerJoin(reps, eq(reps.id, totals.bestRepId));
    const totalsBySessionId = new Map(rows.map((row) => [row.bestRep.sessionId, row]));
    return pageSessions.map((session) => {
      const {
        repCount = 0,
        exerciseNames = [],
        bestRep = null,
      } = totalsBySessionId.get(session.id) ?? {};
      return { ...session, repCount, exerciseNames, bestRep };
    });
  }
}
