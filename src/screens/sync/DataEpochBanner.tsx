import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { describeSyncStatus } from './syncStatus';
import { useDataEpochActions } from './useDataEpochActions';

export function DataEpochBanner(): ReactNode {
  const state = useObservable(useCoachServices().sync.state);
  const actions = useDataEpochActions();
  if (state.conflictingEpoch === null) return null;
  return <Banner {...describeSyncStatus(state)} actions={actions} />;
}
