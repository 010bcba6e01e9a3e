import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/constants/layout';
import { rankAthletes, type RankingMetric } from '@/domain/ranking';
import { useRepHistory } from '../useRepHistory';
import { RankingRow } from './RankingRow';
import { METRIC_DESCRIPTIONS } from './rankingText';

/** FlashList's default anchors the first visible row, which would hide a new leader above it. */
const UNANCHORED = { disabled: true };

export function RankingList({ metric }: { metric: RankingMetric }): ReactNode {
  const history = useRepHistory();
  const entries = useMemo(() => rankAthletes(history, metric), [history, metric]);
  if (entries.length === 0) {
    return (
      <EmptyState
        isInline
        icon="podium"
        title="Nobody ranked yet"
        message={METRIC_DESCRIPTIONS[metric].requirement}
      />
    );
  }
  return (
    <View role="list" aria-label="Ranking" style={styles.list}>
      <FlashList
        data={entries}
        keyExtractor={({ rep }) => rep.athleteId}
        renderItem={({ item }) => <RankingRow entry={item} metric={metric} />}
        maintainVisibleContentPosition={UNANCHORED}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.sm },
});
