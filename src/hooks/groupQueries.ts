import type { UseQueryResult } from '@tanstack/react-query';
import type { Group } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useGroups(): UseQueryResult<Group[]> {
  return useDatabaseQuery({
    queryKey: ['groups'],
    tables: ['groups'],
    read: ({ groups }) => groups.listGroups(),
  });
}
