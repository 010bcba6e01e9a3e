import { compact } from 'es-toolkit';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';
import { formatCount } from '@/domain/text';
import type { SyncState } from '@/services/sync/SyncState';
import { describeFailure } from './failureText';

interface SyncStatus {
  icon: IconName;
  tone: Tone;
  /** The chip's text: one label, or "Offline" and the pending count. */
  labels: string[];
  title: string;
  message: string;
}

/** Returns the most urgent thing that `state` has to tell the coach. */
export function describeSyncStatus(state: SyncState): SyncStatus {
  const { checkpoint, conflictingEpoch, failure, pendingCount, rejectedCount } = state;
  const pendingLabel = pendingCount > 0 && `Pending ${pendingCount}`;
  if (conflictingEpoch !== null) {
    return {
      icon: 'pause-circle',
      tone: 'danger',
      labels: ['Paused'],
      title: 'Backup is paused',
      message: 'Your cloud data was deleted, but this device still has a copy.',
    };
  }
  if (rejectedCount > 0) {
    return {
      icon: 'alert-circle',
      tone: 'danger',
      labels: [`${rejectedCount} failed`],
      title: `${formatCount(rejectedCount, 'change')} couldn’t be backed up`,
      message: 'Nothing is lost: everything is still saved on this device.',
    };
  }
  if (failure?.kind === 'storage' || failure?.kind === 'signedOut') {
    return {
      icon: 'alert-circle',
      tone: 'danger',
      labels: ['Not synced'],
      title: 'Backup has stopped',
      message: describeFailure(failure),
    };
  }
  if (failure) {
    return {
      icon: 'cloud-offline',
      tone: 'warning',
      labels: compact(['Offline', pendingLabel]),
      title: 'Working offline',
      message: describeFailure(failure),
    };
  }
  if (pendingLabel) {
    return {
      icon: 'cloud-upload',
      tone: 'primary',
      labels: [pendingLabel],
      title: 'Backing up',
      message: 'Your latest changes are saved on this device and on their way to the cloud.',
    };
  }
  if (!checkpoint.isFirstDownloadComplete) {
    return {
      icon: 'cloud-download',
      tone: 'primary',
      labels: ['Syncing'],
      title: 'Downloading your backup',
      message: 'You can use Towline in the meantime.',
    };
  }
  return {
    icon: 'cloud-done',
    tone: 'success',
    labels: ['Synced'],
    title: 'Everything is backed up',
    message: 'Towline backs up by itself whenever you’re online.',
  };
}
