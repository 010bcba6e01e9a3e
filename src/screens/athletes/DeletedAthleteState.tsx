import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useStackNavigation } from '@/screens/routes';

/** Fills a screen whose athlete was deleted while it was open. */
export function DeletedAthleteState(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="person-remove"
      tone="neutral"
      title="This athlete was deleted"
      message="Their results, profiles and targets were deleted with them."
    >
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
