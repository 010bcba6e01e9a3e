import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/layout';
import { LaneStrip } from './LaneStrip';
import { useSessionState, useTrainingSession } from './SessionContext';
import { SwipeSwitch } from './SwipeSwitch';

/** One strip for each lane that is not in focus. A tap or a swipe moves the focus. */
export function LaneStrips(): ReactNode {
  const session = useTrainingSession();
  const lanes = useSessionState((state) => state.lanes);
  const focusedLaneId = useSessionState((state) => state.focusedLane.id);
  if (lanes.length === 1) return null;
  return (
    <SwipeSwitch
      testID="machine-swipe"
      ids={lanes.map(({ id }) => id)}
      selectedId={focusedLaneId}
      onSelect={(laneId) => session.focusLane(laneId)}
      style={styles.strips}
    >
      {lanes.map((lane) => lane.id !== focusedLaneId && <LaneStrip key={lane.id} lane={lane} />)}
    </SwipeSwitch>
  );
}

const styles = StyleSheet.create({
  strips: { gap: SPACING.sm },
});
