import type { UseQueryResult } from '@tanstack/react-query';
import type {
  AthleteExercise,
  BestRequest,
  BestsRequest,
} from '@/database/repositories/RepRepository';
import type { Rep, RepWithSamples } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRepWithSamples(id: string | null): UseQueryResult<RepWithSamples | null> {
  return useDatabaseQuery({
    queryKey: ['repWithSamples', id],
    tables: ['reps', 'rep_samples'],
    read: ({ reps }) => (id === null ? null : reps.findRepWithSamples(id)),
  });
}

export function useBest(request: BestRequest | null): UseQueryResult<Rep | null> {
  return useDatabaseQuery({
    queryKey: ['best', request],
    tables: ['reps'],
    read: ({ reps }) => request && reps.findBest(request),
  });
}

export function useBests(request: BestsRequest): UseQueryResult<Rep[]> {
  return useDatabaseQuery({
    queryKey: ['bests', request],
    tables: ['reps'],
    read: ({ reps }) => reps.listBests(request),
  });
}

export function useTrend(request: AthleteExercise): UseQueryResult<Rep[]> {
  return useDatabaseQuery({
    queryKey: ['trend', request],
    tables: ['reps'],
    read: ({ reps }) => reps.listTrend(request),
  });
}
