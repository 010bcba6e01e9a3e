import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Repositories } from '@/database/createRepositories';
import type { TableName } from '@/database/schema';

interface DatabaseQuery<T> {
  queryKey: QueryKey;
  /** The tables that `read` selects from. A commit to any of them repeats it. */
  tables: TableName[];
  read: (repositories: Repositories) => T | Promise<T>;
  /** Keeps the result of the previous `queryKey` until the new one is read. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<T>({
  queryKey,
  tables,
  read,
  keepsPreviousData = false,
}: DatabaseQuery<T>): UseQueryResult<T> {
  const { repositories } = useCoachServices();
  return useQuery({
    queryKey,
    queryFn: () => read(repositories),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
