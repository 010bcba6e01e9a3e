import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<T> {
  query: { data: T | undefined; isError: boolean; refetch: () => unknown };
  /** Uses the smaller skeleton and error state, for use inside a card. */
  isInline?: boolean;
  children: (data: T) => ReactNode;
}

/** Renders a database query's skeleton, its error with Retry, or its data. */
export function QueryView<T>({ query, isInline = false, children }: QueryViewProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton rowCount={isInline ? 2 : 5} />;
  return (
    <EmptyState
      isInline={isInline}
      icon="alert-circle"
      tone="danger"
      title="Couldn’t load this"
      message="Towline couldn’t read this device’s storage. Nothing was changed."
    >
      <Button label="Try again" variant="secondary" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
