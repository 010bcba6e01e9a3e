import type { ReactNode } from 'react';
import { ConfirmationDialog } from './ConfirmationDialog';
import { useIsFrontLayer, useOverlayState } from './OverlayContext';

/**
 * Draws the pending dialog in the front layer. A dialog is not a `Modal` of its own, because iOS
 * cannot present or dismiss two modals at once.
 */
export function DialogOutlet(): ReactNode {
  const isFrontLayer = useIsFrontLayer();
  const { confirmation } = useOverlayState();
  return isFrontLayer && confirmation && <ConfirmationDialog {...confirmation} />;
}
