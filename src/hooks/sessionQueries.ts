import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import type { Session } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';

export function useSession(id: string): UseQueryResult<Session | null> {
  return useDatabaseQuery({
    queryKey: ['session', id],
    tables: ['sessions'],
    read: ({ sessions }) => sessions.findSession(id),
  });
}

/** Pages through every session or, with `athleteId`, through those that hold the athlete's reps. */
export function useSessionHistory(athleteId?: string): UseInfiniteQueryResult<SessionSummary[]> {
  return usePagedQuery({
    queryKey: ['sessionHistory', athleteId],
    tables: ['sessions', 'reps'],
    readPage: ({ sessions }, page) => sessions.listHistory({ athleteId, ...page }),
  });
}
