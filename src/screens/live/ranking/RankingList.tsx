import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/constants/layout';
import { rankAthletes, type RankingMetric } from '@/domain/results/ranking';
import { useSessionState } from '@/screens/control/SessionContext';
import { selectDisplayedRep } from '../result/selectDisplayedRep';
import { useRepHistory } from '../useRepHistory';
import { RankingRow } from './RankingRow';
import { METRIC_DESCRIPTIONS } from './rankingText';

export interface RankingProps {
  metric: RankingMetric;
  dismissedRepId: string | undefined;
  onChangeMetric: (metric: RankingMetric) => void;
}

/**
 * Highlights the athlete of the result card, and keeps their row in view. It is not a FlashList,
 * whose recycled rows are out of order for a screen reader once ranks change.
 */
export function RankingList({
  metric,
  dismissedRepId,
}: Omit<RankingProps, 'onChangeMetric'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const heightsRef = useRef({ viewport: 0, content: 0 });
  const history = useRepHistory();
  const entries = useMemo(() => rankAthletes(history, metric), [history, metric]);
  const highlightedId = useSessionState(
    (state) =>
      selectDisplayedRep(state, dismissedRepId)?.athleteId ?? state.focusedLane.athlete?.id,
  );
  const highlightedIndex = entries.findIndex(({ rep }) => rep.athleteId === highlightedId);

  const scrollToHighlightedRow = useCallback(() => {
    const { viewport, content } = heightsRef.current;
    // Rows differ a little in height, so the row below serves as a margin.
    const bottom = ((highlightedIndex + 2) / entries.length) * content;
    if (viewport > 0)
      scrollRef.current?.scrollTo({ y: Math.max(Math.min(bottom, content) - viewport, 0) });
  }, [entries.length, highlightedIndex]);

  useEffect(scrollToHighlightedRow, [scrollToHighlightedRow]);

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
      ref={scrollRef}
      role="list"
      aria-label="Ranking"
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => (heightsRef.current.viewport = nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => {
        heightsRef.current.content = height;
        scrollToHighlightedRow();
      }}
      style={styles.list}
    >
      {entries.map((entry, index) => (
        <RankingRow
          key={entry.rep.athleteId}
          entry={entry}
          metric={metric}
          isHighlighted={index === highlightedIndex}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.sm },
});
