import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import type { RankingMetric } from '@/domain/results/ranking';
import { ControlBanners } from '@/screens/control/ControlBanners';
import { ControlBar } from '@/screens/control/ControlBar';
import { LaneStrips } from '@/screens/control/LaneStrips';
import { useTrainingSession } from '@/screens/control/SessionContext';
import { useControlScreen } from '@/screens/control/useControlScreen';
import { AthleteGrid } from './athletes/AthleteGrid';
import { ModeSwitch } from './ModeSwitch';
import { RankingButton } from './ranking/RankingButton';
import { RankingCard } from './ranking/RankingCard';
import { ResultCard } from './result/ResultCard';
import { SessionHeader } from './SessionHeader';
import { useAthleteSelection } from './useAthleteSelection';

/** Below this window height, a grid above the result would leave the result too little room. */
const MIN_STACKED_GRID_HEIGHT = 900;

/** Arranges the panes. Each pane subscribes to its own part of the session's state. */
export function LiveSessionLayout(): ReactNode {
  const session = useTrainingSession();
  const sizeClass = useSizeClass();
  const isTall = useWindowDimensions().height >= MIN_STACKED_GRID_HEIGHT;
  const [metric, setMetric] = useState<RankingMetric>('peakSpeed');
  const { dismissedRepId, selectAthlete } = useAthleteSelection();
  useControlScreen(session);

  const rankingProps = { metric, dismissedRepId, onChangeMetric: setMetric };
  const isCompact = sizeClass === 'compact';
  const isExpanded = sizeClass === 'expanded';
  return (
    <Screen footer={<ControlBar leading={<ModeSwitch />} />}>
      <SessionHeader>{isCompact && <RankingButton {...rankingProps} />}</SessionHeader>
      {!isExpanded && (
        <AthleteGrid
          variant={isTall && !isCompact ? 'stacked' : 'strip'}
          onSelectAthlete={selectAthlete}
        />
      )}
      <Row
        flex={1}
        gap="lg"
        align="stretch"
        style={isExpanded ? styles.expandedPanes : styles.panes}
      >
        {isExpanded && (
          <View style={styles.athletes}>
            <AthleteGrid variant="sidebar" onSelectAthlete={selectAthlete} />
          </View>
        )}
        <Column gap="sm" style={styles.result}>
          <ControlBanners />
          <ScrollContent bounces={false} contentContainerStyle={styles.resultContent}>
            <ResultCard dismissedRepId={dismissedRepId} onSelectAthlete={selectAthlete} />
          </ScrollContent>
          <LaneStrips />
        </Column>
        {!isCompact && (
          <View style={styles.ranking}>
            <RankingCard {...rankingProps} />
          </View>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: SPACING.md },
  expandedPanes: { paddingBottom: SPACING.xl },
  athletes: { flex: 27 },
  result: { flex: 51 },
  ranking: { flex: 22 },
  resultContent: { paddingBottom: 0 },
});
