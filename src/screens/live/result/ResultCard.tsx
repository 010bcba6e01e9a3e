import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { formatRepLoad } from '@/domain/results/historyText';
import { useUnits } from '@/hooks/useUnits';
import { LaneTrace } from '@/screens/control/LaneTrace';
import { LiveReadout } from '@/screens/control/LiveReadout';
import { useSessionState } from '@/screens/control/SessionContext';
import { SpeedReadout } from '@/screens/control/SpeedReadout';
import { SwipeSwitch } from '@/screens/control/SwipeSwitch';
import { listResultMetrics } from './listResultMetrics';
import { ResultComparison } from './ResultComparison';
import { ResultHeader } from './ResultHeader';
import { selectDisplayedRep } from './selectDisplayedRep';
import { useComparison } from './useComparison';
import { useRepSamples } from './useRepSamples';

interface ResultCardProps {
  /** A result that the coach has left by choosing an athlete. */
  dismissedRepId: string | undefined;
  onSelectAthlete: (athleteId: string) => void;
}

/** The focused lane's rep: live while it is recorded, then its result. */
export function ResultCard({ dismissedRepId, onSelectAthlete }: ResultCardProps): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const lane = useSessionState((state) => state.focusedLane);
  const rep = useSessionState((state) => selectDisplayedRep(state, dismissedRepId));
  const assessment = useComparison(lane, rep);
  const { previousBestAtLoad } = assessment;
  const recording = useRepSamples(rep);
  const referenceFrame = useRepSamples(previousBestAtLoad)?.source.getFrame();
  const metrics = useMemo(
    () => (rep ? listResultMetrics(rep, recording?.samples ?? [], units) : []),
    [recording, rep, units],
  );

  const comparison = (
    <ResultComparison
      athleteId={rep?.athleteId ?? lane.athlete?.id}
      rep={rep}
      assessment={assessment}
    />
  );
  const reference = previousBestAtLoad &&
    referenceFrame && {
      frame: referenceFrame,
      label: `Previous best at ${formatRepLoad(previousBestAtLoad, units)}`,
    };
  return (
    <SwipeSwitch
      testID="athlete-swipe"
      ids={lane.queueAthleteIds}
      selectedId={lane.athlete?.id}
      onSelect={onSelectAthlete}
      style={styles.fill}
    >
      <Card style={[styles.fill, isCompact ? styles.compactCard : styles.card]}>
        <ResultHeader lane={lane} rep={rep} record={assessment.record} />
        {rep ? (
          <SpeedReadout
            speedMs={rep.peakSpeedMs}
            isDimmed={rep.status === 'discarded'}
            metrics={metrics}
          >
            {comparison}
          </SpeedReadout>
        ) : (
          <LiveReadout>{comparison}</LiveReadout>
        )}
        <LaneTrace finishedSource={recording?.source} reference={reference} />
      </Card>
    </SwipeSwitch>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { gap: SPACING.xs, padding: SPACING.xl, paddingBottom: SPACING.md },
  compactCard: { gap: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
