import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ErrorScreen({ title, message, onRetry, children }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState icon="warning" tone="danger" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}
