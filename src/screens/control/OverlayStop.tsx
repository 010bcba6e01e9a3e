import type { ReactNode } from 'react';
import { StopButton } from './StopButton';
import { UnconfirmedStopBanner } from './UnconfirmedStopBanner';

/** Stop and its outcome, shown beneath a sheet or dialog that hides the control bar. */
export function OverlayStop(): ReactNode {
  return (
    <>
      <UnconfirmedStopBanner />
      <StopButton />
    </>
  );
}
