import { randomUUID } from 'node:crypto';
import { createRepositories, type Repositories } from '@/database/createRepositories';
import { Database } from '@/database/Database';
import { toTimestamp } from '@/domain/dates';
import type { SqlConnection } from '@/interfaces/SqlConnection';
import { readAthleteOverview } from '@/screens/athletes/detail/readAthleteOverview';
import type { Club } from './seedClub';

type ScreenRead = (repositories: Repositories, club: Club) => Promise<unknown>[];

const FIRST_PAGE = { cursor: null, limit: 20 };

/** The repository calls that each screen makes when it opens. */
export const SCREEN_READS: Record<string, ScreenRead> = {
  Athletes: ({ athletes, groups, tags }) => [
    athletes.listAthletes(),
    groups.listGroups(),
    tags.listTags(),
  ],
  'Athlete detail': (repositories, { rep }) => [readAthleteOverview(repositories, rep.athleteId)],
  'Athlete history': ({ athletes, sessions, reps }, { rep: { athleteId } }) => [
    athletes.findAthlete(athleteId),
    sessions.listHistory({ ...FIRST_PAGE, athleteId }),
    reps.listAthleteBests(athleteId),
  ],
  'Athlete trend': ({ athletes, reps }, { rep }) => [
    athletes.findAthlete(rep.athleteId),
    reps.listTrend(rep),
  ],
  'Profile history': ({ athletes, profiles }, { rep }) => [
    athletes.findAthlete(rep.athleteId),
    profiles.listProfiles(rep.athleteId),
  ],
  Targets: ({ athletes, exercises, targets, profiles }, { rep: { athleteId } }) => [
    athletes.findAthlete(athleteId),
    exercises.listExercises(),
    targets.listTargets([athleteId]),
    profiles.listLatestProfiles([athleteId]),
  ],
  Exercises: ({ exercises }) => [exercises.listExercises()],
  Sessions: ({ sessions }) => [sessions.listHistory(FIRST_PAGE)],
  'Session detail': ({ athletes, sessions, reps }, { session }) => [
    sessions.findSession(session.id),
    athletes.listAthletesByIds(session.athleteIds),
    reps.listSessionReps(session.id),
    reps.listBests(session),
  ],
  'Rep detail': ({ athletes, profiles, reps }, { rep }) => [
    reps.findRepWithSamples(rep.id),
    athletes.findAthlete(rep.athleteId),
    profiles.listProfiles(rep.athleteId),
    reps.findBest(rep),
    reps.listRecentSprints(rep.athleteId, toTimestamp(0)),
    reps.listSessionReps(rep.sessionId),
    reps.listRepPage({ athleteId: rep.athleteId }, { ...FIRST_PAGE, isNewestFirst: true }),
  ],
  'Session setup': ({ athletes, groups, tags, exercises, targets, profiles }, { session }) => [
    athletes.listAthletes(),
    groups.listGroups(),
    tags.listTags(),
    exercises.listExercises(),
    targets.listTargets(session.athleteIds),
    profiles.listLatestProfiles(session.athleteIds),
  ],
  'Live session': ({ athletes, targets, profiles, reps }, { session, rep }) => [
    athletes.listAthletesByIds(session.athleteIds),
    targets.listTargets(session.athleteIds),
    profiles.listLatestProfiles(session.athleteIds),
    reps.listSessionReps(session.id),
    reps.listBests({ ...session, excludedSessionId: session.id }),
    reps.findBest({ ...rep, load: rep, excludedSessionId: session.id }),
    reps.findRepWithSamples(rep.id),
  ],
};

/** Matches a plan step that reads a table of reps without first narrowing it by an id. */
const FULL_SCAN_PATTERN = /^(SCAN|SEARCH) (reps|rep_samples)\b(?!.* INDEX \w+ \(\w*id=\?)/;

/** Returns the query plan steps of `read` whose cost grows with the club's rep count. */
export async function listFullScans(
  connection: SqlConnection,
  read: (repositories: Repositories) => Promise<unknown>[],
): Promise<string[]> {
  const planSteps: string[] = [];
  const database = new Database({
    ...connection,
    async executeQuery(sql, parameters) {
      const rows = await connection.executeQuery(`explain query plan ${sql}`, parameters);
      planSteps.push(...rows.map((row) => String(row.at(-1))));
      return connection.executeQuery(sql, parameters);
    },
  });
  await Promise.all(read(createRepositories({ database, clock: Date, createId: randomUUID })));
  return planSteps.filter((step) => FULL_SCAN_PATTERN.test(step));
}
