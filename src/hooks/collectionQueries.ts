import type { UseQueryResult } from '@tanstack/react-query';
import type { Repositories } from '@/database/createRepositories';
import type { CollectionsByKind } from '@/domain/athletes/athleteCollections';
import { useDatabaseQuery } from './useDatabaseQuery';

export async function readCollections({ groups, tags }: Repositories): Promise<CollectionsByKind> {
  return {
    group: (await groups.listGroups()).map(({ id, name }) => ({ kind: 'group', id, name })),
    tag: (await tags.listTags()).map(({ id, label }) => ({ kind: 'tag', id, name: label })),
  };
}

export function useCollections(): UseQueryResult<CollectionsByKind> {
  return useDatabaseQuery({
    queryKey: ['collections'],
    tables: ['groups', 'tags'],
    read: readCollections,
  });
}
