import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '@/components/Flex';
import { ConfirmationDialog } from './ConfirmationDialog';
import { useIsFrontLayer, useOverlayState } from './OverlayContext';

/**
 * Draws the pending dialog over `children` if this is the front layer. A dialog is not a `Modal`
 * of its own, because iOS cannot present or dismiss two modals at once.
 */
export function DialogLayer({ children }: PropsWithChildren): ReactNode {
  const isFrontLayer = useIsFrontLayer();
  const { confirmation } = useOverlayState();
  const hasDialog = isFrontLayer && confirmation !== null;
  return (
    <>
      <Column flex={1} collapsable={false} aria-hidden={hasDialog}>
        {children}
      </Column>
      {hasDialog && <ConfirmationDialog {...confirmation} />}
    </>
  );
}
