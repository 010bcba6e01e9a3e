import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { useColors } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { calculateDownloadProgress } from '@/services/sync/SyncState';

const TITLE = 'Downloading your backup';

export function FirstDownloadBanner(): ReactNode {
  const colors = useColors();
  const state = useObservable(useCoachServices().sync.state);
  if (state.checkpoint.isFirstDownloadComplete || state.conflictingEpoch !== null) return null;
  if (state.failure) {
    return (
      <Banner
        icon="cloud-offline"
        title="Your backup isn’t fully downloaded"
        message="Some athletes and results may be missing until you’re back online."
      />
    );
  }
  // A backup of one page arrives too quickly to show progress.
  if (state.checkpoint.cursor === 0) return null;

  const progress = calculateDownloadProgress(state);
  const percentage = Math.floor(100 * (progress ?? 0));
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={TITLE}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.card}
    >
      <Row gap="md" justify="space-between">
        <AppText variant="detail" weight="semibold">
          {TITLE}
        </AppText>
        {progress !== null && (
          <AppText variant="detail" weight="semibold" color="primaryText" isNumeric>
            {percentage}%
          </AppText>
        )}
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.primaryTint }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.speed }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  bar: { height: 6, borderRadius: RADIUS.round },
});
