import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { SPACING } from '@/constants/layout';
import { RANKING_METRICS } from '@/domain/results/ranking';
import { joinDetails } from '@/domain/text';
import { useSessionState } from '@/screens/control/SessionContext';
import { RankingList, type RankingProps } from './RankingList';
import { METRIC_DESCRIPTIONS } from './rankingText';

export function RankingCard({ metric, dismissedRepId, onChangeMetric }: RankingProps): ReactNode {
  const exerciseName = useSessionState((state) => state.focusedLane.exercise?.name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Card
      title="Ranking"
      subtitle={joinDetails([METRIC_DESCRIPTIONS[metric].label, exerciseName])}
      accessory={
        <IconButton
          icon="options-outline"
          label="Rank by"
          color="secondaryText"
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        />
      }
      style={styles.card}
    >
      <RankingList metric={metric} dismissedRepId={dismissedRepId} />
      {isMenuOpen && (
        <ActionSheet
          title="Rank by"
          actions={RANKING_METRICS.map((value) => ({
            title: METRIC_DESCRIPTIONS[value].label,
            subtitle: value === metric ? 'Shown now' : undefined,
            icon: METRIC_DESCRIPTIONS[value].icon,
            onPress: () => onChangeMetric(value),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  menuButton: { marginLeft: -SPACING.xl, marginRight: -SPACING.md },
});
