import type { UseQueryResult } from '@tanstack/react-query';
import type { Exercise } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useExercises(): UseQueryResult<Exercise[]> {
  return useDatabaseQuery({
    queryKey: ['exercises'],
    tables: ['exercises'],
    read: ({ exercises }) => exercises.listExercises(),
  });
}
