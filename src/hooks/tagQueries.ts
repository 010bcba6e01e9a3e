import type { UseQueryResult } from '@tanstack/react-query';
import type { Tag } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTags(): UseQueryResult<Tag[]> {
  return useDatabaseQuery({
    queryKey: ['tags'],
    tables: ['tags'],
    read: ({ tags }) => tags.listTags(),
  });
}
