import type { Timestamp } from '@/domain/entities';

/** The sort key of a page's last item. The id orders items that share a timestamp. */
export interface PageCursor {
  timestamp: Timestamp;
  id: string;
}

export interface Page<T> {
  items: T[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export interface PageRequest {
  /** Null for the first page. */
  cursor: PageCursor | null;
  limit: number;
}

/** Builds a page from `rows` that were selected with a limit of `limit + 1`. */
export function createPage<T extends { id: string }>(
  rows: T[],
  limit: number,
  getTimestamp: (row: T) => Timestamp,
): Page<T> {
  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastItem ? { timestamp: getTimestamp(lastItem), id: lastItem.id } : null,
  };
}
