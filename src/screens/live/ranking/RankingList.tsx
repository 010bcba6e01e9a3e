import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/constants/layout';
import { rankAthletes, type RankingMetric } from '@/domain/ranking';
import { useRepHistory } from '../useRepHistory';
import { RankingRow } from './RankingRow';
import { METRIC_DESCRIPTIONS } from './rankingText';

/** Not a FlashList: its recycled rows are out of order for a screen reader once ranks change. */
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
    <ScrollView
      role="list"
      aria-label="Ranking"
      showsVerticalScrollIndicator={false}
      style={styles.list}
    >
      {entries.map((entry) => (
        <RankingRow key={entry.rep.athleteId} entry={entry} metric={metric} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.sm },
});
