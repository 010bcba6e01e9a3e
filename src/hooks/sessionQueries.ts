import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Page, PageCursor } from '@/database/paging';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import type { Session } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

const HISTORY_PAGE_SIZE = 20;

function flattenPages({ pages }: InfiniteData<Page<SessionSummary>>): SessionSummary[] {
  return pages.flatMap(({ items }) => items);
}

export function useSession(id: string): UseQueryResult<Session | null> {
  return useDatabaseQuery({
    queryKey: ['session', id],
    tables: ['sessions'],
    read: ({ sessions }) => sessions.findSession(id),
  });
}

/** Pages through every session or, with `athleteId`, through those that hold the athlete's reps. */
export function useSessionHistory(athleteId?: string): UseInfiniteQueryResult<SessionSummary[]> {
  const { sessions } = useCoachServices().repositories;
  return useInfiniteQuery({
    queryKey: ['sessionHistory', athleteId],
    meta: { tables: ['sessions', 'reps'] },
    queryFn: ({ pageParam }) =>
      sessions.listHistory({ athleteId, cursor: pageParam, limit: HISTORY_PAGE_SIZE }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}
