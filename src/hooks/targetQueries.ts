import type { UseQueryResult } from '@tanstack/react-query';
import type { Target } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTargets(athleteIds: string[]): UseQueryResult<Target[]> {
  return useDatabaseQuery({
    queryKey: ['targets', athleteIds],
    tables: ['targets'],
    read: ({ targets }) => targets.listTargets(athleteIds),
  });
}
