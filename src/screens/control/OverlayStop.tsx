import type { ReactNode } from 'react';
import { CoachServicesContext } from '@/contexts/CoachServicesContext';
import type { CoachServices } from '@/services/openCoachServices';
import { StopButton } from './StopButton';
import { UnconfirmedStopBanner } from './UnconfirmedStopBanner';

/**
 * Stop and its outcome, shown beneath a sheet or dialog that hides the control bar.
 * It provides `services` itself, because a dialog renders at the app's root, outside their context.
 */
export function OverlayStop({ services }: { services: CoachServices }): ReactNode {
  return (
    <CoachServicesContext value={services}>
      <UnconfirmedStopBanner />
      <StopButton />
    </CoachServicesContext>
  );
}
