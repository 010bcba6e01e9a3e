import type { UseQueryResult } from '@tanstack/react-query';
import { union, uniq } from 'es-toolkit';
import type { Repositories } from '@/database/createRepositories';
import type { Rep, Session } from '@/domain/entities';
import {
  type AthleteResults,
  groupSessionResults,
  listValidReps,
} from '@/domain/results/sessionResults';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isActiveElsewhere } from '../isActiveElsewhere';

export interface SessionReport {
  session: Session;
  isReadOnly: boolean;
  validReps: Rep[];
  athleteResults: AthleteResults[];
}

async function readSessionReport(
  repositories: Repositories,
  sessionId: string,
): Promise<SessionReport | null> {
  const { sessions, reps, athletes } = repositories;
  const session = await sessions.findSession(sessionId);
  if (!session) return null;
  const sessionReps = await reps.listSessionReps(sessionId);
  // A rep may have been moved to an athlete who was not in the session.
  const athleteIds = union(
    session.athleteIds,
    sessionReps.map((rep) => rep.athleteId),
  );
  const exerciseIds = uniq(sessionReps.map((rep) => rep.exerciseId));
  const [sessionAthletes, allTimeBests] = await Promise.all([
    athletes.listAthletesByIds(athleteIds),
    reps.listBests({ athleteIds, exerciseIds }),
  ]);
  return {
    session,
    isReadOnly: await isActiveElsewhere(repositories, sessionId),
    validReps: listValidReps(sessionReps),
    athleteResults: groupSessionResults(sessionAthletes, sessionReps, allTimeBests),
  };
}

/** The data is null if the session does not exist. */
export function useSessionReport(sessionId: string): UseQueryResult<SessionReport | null> {
  return useDatabaseQuery({
    queryKey: ['sessionReport', sessionId],
    tables: ['sessions', 'reps', 'athletes'],
    read: (repositories) => readSessionReport(repositories, sessionId),
  });
}
