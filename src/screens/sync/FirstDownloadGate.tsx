import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';

/** Holds back a first-use empty state, `children`, while a new device downloads its backup. */
export function FirstDownloadGate({ children }: PropsWithChildren): ReactNode {
  const isDownloading = useObservable(
    useCoachServices().sync.state,
    ({ checkpoint, conflictingEpoch, failure }) =>
      !checkpoint.isFirstDownloadComplete && conflictingEpoch === null && failure === null,
  );
  if (!isDownloading) return children;
  return (
    <EmptyState
      icon="cloud-download"
      title="Getting your data"
      message="Anything you’ve backed up appears here as it arrives."
    />
  );
}
