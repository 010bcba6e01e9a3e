import { type Query, QueryClient } from '@tanstack/react-query';
import type { Database } from '@/database/Database';
import type { TableName } from '@/database/schema';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: TableName[] };
  }
}

/** Creates a client that refetches a query after each commit to one of its `meta.tables`. */
export function createQueryClient(database: Pick<Database, 'subscribe'>): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // SQLite answers offline and within a frame, so a closed screen's results are not cached.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  /** The queries that will be refetched when their current fetch settles. */
  const waitingQueries = new Set<Query>();

  // A running fetch may have read the rows from before the commit, so another must follow it.
  // Cancelling it instead would leave the screen without a result for as long as commits continue.
  async function refreshQuery(query: Query): Promise<void> {
    if (waitingQueries.has(query)) return;
    waitingQueries.add(query);
    const filters = { queryKey: query.queryKey, exact: true };
    await queryClient.refetchQueries(
      { ...filters, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    waitingQueries.delete(query);
    await queryClient.invalidateQueries(filters);
  }

  database.subscribe((changedTables) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.tables.some((table) => changedTables.has(table))) void refreshQuery(query);
    }
  });
  return queryClient;
}
