import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Column, Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';

/** Stacks its children on a phone, and gives each an equal column on a tablet. */
export function ResponsiveColumns({ children }: PropsWithChildren): ReactNode {
  if (useSizeClass() === 'compact') return <Column gap="md">{children}</Column>;
  return (
    <Row gap="md" align="stretch">
      {Children.map(children, (child) => child !== null && <Column flex={1}>{child}</Column>)}
    </Row>
  );
}
