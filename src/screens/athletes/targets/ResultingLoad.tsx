import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Column, Row } from '@/components/Flex';
import { useColors } from '@/components/theme';
import { ValueText } from '@/components/ValueText';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ExerciseTarget } from '@/domain/athletes/athleteTargets';
import { getFirstName, joinDetails } from '@/domain/text';
import { formatProblem } from '@/domain/training/armProblem';
import { calculateLoad } from '@/domain/training/load';
import { formatLoadSource, formatSynchroLoad } from '@/domain/training/loadText';
import { useUnits } from '@/hooks/useUnits';

function LoadPanel({ loadKg, caption }: { loadKg: number | null; caption: string }): ReactNode {
  const { load } = useUnits();
  const backgroundColor = useColors().primaryTint;
  return (
    <Row accessible aria-live="polite" gap="md" style={[styles.panel, { backgroundColor }]}>
      <Column flex={1}>
        <AppText variant="label" color="primaryText">
          Resulting load
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {caption}
        </AppText>
      </Column>
      <ValueText
        variant="display"
        unitVariant="body"
        color="primaryText"
        value={loadKg === null ? null : load.formatNumber(loadKg)}
        unit={load.symbol}
      />
    </Row>
  );
}

/** Shows the load that a session would use. `exerciseTarget` is null while the form is invalid. */
export function ResultingLoad({
  exerciseTarget,
}: {
  exerciseTarget: ExerciseTarget | null;
}): ReactNode {
  const units = useUnits();
  if (!exerciseTarget) return <LoadPanel loadKg={null} caption="Check the number above" />;
  const { athlete, exercise } = exerciseTarget;
  const { loadKg, source, problem } = calculateLoad(exerciseTarget);
  if (problem) {
    return (
      <Banner
        title="Can’t work out a load"
        message={`${formatProblem(problem, units, getFirstName(athlete.name))}.`}
      />
    );
  }
  const caption = joinDetails([
    formatLoadSource(source, units),
    exercise.synchro && formatSynchroLoad(loadKg, units),
  ]);
  return <LoadPanel loadKg={loadKg} caption={caption} />;
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.control },
});
