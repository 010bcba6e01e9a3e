import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { countDistinctLoads } from '@/domain/profile';
import type { ProfileDraft } from '@/domain/profiles/profileDraft';
import { describePlannedRuns } from '@/domain/profiles/profileDraftText';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';
import { getDraftBadge } from './DraftCard';
import { RunTable } from './RunTable';
import type { ProfileDrafts } from './useProfileDrafts';

interface RunsCardProps {
  draft: ProfileDraft;
  builder: ProfileDrafts;
}

export function RunsCard({ draft, builder }: RunsCardProps): ReactNode {
  const units = useUnits();
  const { controls } = useTrainingSession();
  const lane = useSessionState((state) => state.focusedLane);
  const hasReps = useSessionState(({ reps }) => reps.length > 0);
  const loadCount = countDistinctLoads(draft.points);
  const badge = getDraftBadge(draft, `${loadCount} different loads`);
  return (
    <Card
      title="Runs"
      subtitle={draft.saveProblem ?? undefined}
      accessory={<Badge {...badge} />}
      style={styles.card}
    >
      <RunTable
        runs={draft.runs}
        plannedRunTexts={describePlannedRuns(draft, lane, units)}
        onIncludedChange={builder.setRunIncluded}
        onRepeat={({ loadKg }) => controls.setLoad(loadKg)}
      />
      {hasReps && (
        <Button
          label="End without saving"
          variant="link"
          onPress={builder.discardProfiles}
          style={styles.discard}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  discard: { marginTop: 'auto', marginBottom: -SPACING.md },
});
