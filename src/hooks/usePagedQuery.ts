import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Repositories } from '@/database/createRepositories';
import type { Page, PageCursor, PageRequest } from '@/database/paging';
import type { TableName } from '@/database/schema';

interface PagedQuery<T> {
  queryKey: QueryKey;
  /** The tables that `readPage` selects from. A commit to any of them reloads every loaded page. */
  tables: TableName[];
  readPage: (repositories: Repositories, request: PageRequest) => Promise<Page<T>>;
}

const PAGE_SIZE = 20;

function flattenPages<T>({ pages }: InfiniteData<Page<T>>): T[] {
  return pages.flatMap(({ items }) => items);
}

/** The data is the items of every page that has been loaded. */
export function usePagedQuery<T>({
  queryKey,
  tables,
  readPage,
}: PagedQuery<T>): UseInfiniteQueryResult<T[]> {
  const { repositories } = useCoachServices();
  return useInfiniteQuery({
    queryKey,
    meta: { tables },
    queryFn: ({ pageParam }) => readPage(repositories, { cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<T>,
  });
}
