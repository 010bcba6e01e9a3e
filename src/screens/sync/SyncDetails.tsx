import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Column, Row } from '@/components/Flex';
import { RoundIcon } from '@/components/RoundIcon';
import { SPACING } from '@/constants/layout';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { formatDayAndTime } from '@/domain/results/historyText';
import { formatCount } from '@/domain/text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useObservable } from '@/hooks/useObservable';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { RejectionList } from './RejectionList';
import { describeSyncStatus } from './syncStatus';
import { useDataEpochActions } from './useDataEpochActions';

/** The backup's status and controls, shared by the chip's sheet and Settings. */
export function SyncDetails(): ReactNode {
  const state = useObservable(useCoachServices().sync.state);
  const now = useCurrentTime();
  const epochActions = useDataEpochActions();
  const { refreshing: isSyncing, onRefresh: syncNow } = usePullToRefresh();
  const { icon, tone, title, message } = describeSyncStatus(state);
  const { lastSyncedAt, pendingCount, rejectedCount, conflictingEpoch } = state;
  const changeCount = pendingCount + rejectedCount;
  const lastBackupText = lastSyncedAt && formatDayAndTime(lastSyncedAt, now);

  return (
    <Column gap="sm">
      <Row accessible aria-live="polite" gap="md">
        <RoundIcon name={icon} tone={tone} />
        <Column flex={1}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      <DividedList>
        <DetailRow label="Last backup" value={lastBackupText ?? 'Not yet'} />
        <DetailRow
          label="Not backed up yet"
          value={changeCount > 0 ? formatCount(changeCount, 'change') : 'Nothing'}
        />
        {rejectedCount > 0 && <RejectionList />}
      </DividedList>
      {conflictingEpoch === null ? (
        <Button
          label="Sync now"
          icon="sync"
          variant="secondary"
          isBusy={isSyncing}
          onPress={syncNow}
        />
      ) : (
        epochActions.map((action) => <Button key={action.label} {...action} />)
      )}
    </Column>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible gap="md" justify="space-between" style={styles.detailRow}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label" align="right">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  detailRow: { paddingVertical: SPACING.md },
});
