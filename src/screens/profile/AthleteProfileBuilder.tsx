import { noop } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { isRepInProgress } from '@/domain/machines/controlStatus';
import type { ProfileDraft } from '@/domain/profiles/profileDraft';
import { PEAK_POWER_DECREMENT_PCT } from '@/domain/profiles/trainingZone';
import { ResponsiveColumns } from '@/screens/athletes/ResponsiveColumns';
import { ControlBanners } from '@/screens/control/ControlBanners';
import { ControlBar } from '@/screens/control/ControlBar';
import { LaneStrips } from '@/screens/control/LaneStrips';
import { useSessionState } from '@/screens/control/SessionContext';
import { ResultCard } from '@/screens/live/result/ResultCard';
import { FitCard } from './FitCard';
import { FitWarnings } from './FitWarnings';
import { PrescriptionCard } from './PrescriptionCard';
import { ProfileBuilderHeader } from './ProfileBuilderHeader';
import { RestStatus } from './RestStatus';
import { RunsCard } from './RunsCard';
import type { ProfileDrafts } from './useProfileDrafts';

interface AthleteProfileBuilderProps {
  builder: ProfileDrafts;
  draft: ProfileDraft;
}

export function AthleteProfileBuilder({ builder, draft }: AthleteProfileBuilderProps): ReactNode {
  const sizeClass = useSizeClass();
  const isRunning = useSessionState(({ focusedLane }) => isRepInProgress(focusedLane.status));
  const [decrementPct, setDecrementPct] = useState(PEAK_POWER_DECREMENT_PCT);

  const runsCard = <RunsCard builder={builder} draft={draft} />;
  const prescriptionCard = (
    <PrescriptionCard fit={draft.fit} decrementPct={decrementPct} onChange={setDecrementPct} />
  );

  function renderMainCards(): ReactNode {
    if (isRunning) return <ResultCard dismissedRepId={undefined} onSelectAthlete={noop} />;
    return (
      <>
        <FitWarnings fit={draft.fit} points={draft.points} />
        {sizeClass === 'compact' && runsCard}
        <FitCard fit={draft.fit} points={draft.points} decrementPct={decrementPct} />
        {sizeClass === 'compact' && prescriptionCard}
        {sizeClass === 'medium' && (
          <ResponsiveColumns>
            {runsCard}
            {prescriptionCard}
          </ResponsiveColumns>
        )}
      </>
    );
  }

  return (
    <Screen
      footer={<ControlBar leading={<RestStatus />} loadCaption={`Run ${draft.runs.length + 1}`} />}
    >
      <ProfileBuilderHeader builder={builder} />
      <Column flex={1} gap="sm" style={styles.body}>
        <ControlBanners />
        <Row flex={1} gap="lg" align="stretch">
          {sizeClass === 'expanded' && (
            <Column flex={1} gap="md">
              <ScrollContent contentContainerStyle={styles.cards}>{runsCard}</ScrollContent>
              <Column>{prescriptionCard}</Column>
            </Column>
          )}
          <Column flex={2}>
            <ScrollContent contentContainerStyle={styles.cards}>{renderMainCards()}</ScrollContent>
          </Column>
        </Row>
        <LaneStrips />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACING.md },
  cards: { paddingBottom: 0 },
});
