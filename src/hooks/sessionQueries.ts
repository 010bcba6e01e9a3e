import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { usePagedQuery } from './usePagedQuery';

/** Pages through every session or, with `athleteId`, through those that hold the athlete's reps. */
export function useSessionHistory(athleteId?: string): UseInfiniteQueryResult<SessionSummary[]> {
  return usePagedQuery({
    queryKey: ['sessionHistory', athleteId],
    tables: ['sessions', 'reps'],
    readPage: ({ sessions }, page) => sessions.listHistory({ athleteId, ...page }),
  });
}
