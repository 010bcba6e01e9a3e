import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { ControlBanners } from '@/screens/control/ControlBanners';
import { ControlBar } from '@/screens/control/ControlBar';
import { LaneStrips } from '@/screens/control/LaneStrips';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';
import { AthleteGrid } from '@/screens/live/athletes/AthleteGrid';
import { ResultCard } from '@/screens/live/result/ResultCard';
import { useAthleteSelection } from '@/screens/live/useAthleteSelection';
import { ProfileBuilderHeader } from './ProfileBuilderHeader';
import { SquadReview } from './SquadReview';
import type { ProfileDrafts } from './useProfileDrafts';

function SquadRounds(): ReactNode {
  const sizeClass = useSizeClass();
  const { dismissedRepId, selectAthlete } = useAthleteSelection();
  const result = (
    <ScrollContent bounces={false} contentContainerStyle={styles.result}>
      <ResultCard dismissedRepId={dismissedRepId} onSelectAthlete={selectAthlete} />
    </ScrollContent>
  );
  if (sizeClass !== 'expanded') {
    return (
      <>
        <AthleteGrid
          variant={sizeClass === 'compact' ? 'strip' : 'stacked'}
          onSelectAthlete={selectAthlete}
        />
        {result}
      </>
    );
  }
  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <AthleteGrid variant="sidebar" onSelectAthlete={selectAthlete} />
      </Column>
      <Column flex={2}>{result}</Column>
    </Row>
  );
}

/** Everyone runs their first load, then their next. Each lane advances by itself after a run. */
export function SquadProfileBuilder({ builder }: { builder: ProfileDrafts }): ReactNode {
  const { controls } = useTrainingSession();
  const athleteId = useSessionState(({ focusedLane }) => focusedLane.athlete?.id);
  const [view, setView] = useState<'rounds' | 'review'>('rounds');
  const runCount = builder.drafts.find(({ athlete }) => athlete.id === athleteId)?.runs.length ?? 0;

  function prepareRepeat(repeatingAthleteId: string, loadKg: number): void {
    controls.selectAthlete(repeatingAthleteId);
    controls.setLoad(loadKg);
    setView('rounds');
  }

  const viewSwitch = (
    <SegmentedControl
      label="View"
      options={[
        { value: 'rounds', label: 'Runs' },
        { value: 'review', label: 'Review profiles' },
      ]}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Screen footer={<ControlBar leading={viewSwitch} loadCaption={`Round ${runCount + 1}`} />}>
      <ProfileBuilderHeader builder={builder} />
      <Column flex={1} gap="sm" style={styles.body}>
        <ControlBanners />
        {view === 'rounds' ? (
          <SquadRounds />
        ) : (
          <SquadReview builder={builder} onRepeat={prepareRepeat} />
        )}
        <LaneStrips />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACING.md },
  result: { paddingBottom: 0 },
});
