import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Flex';
import { ListRow } from '@/components/ListRow';
import { ValueText } from '@/components/ValueText';
import { type ExerciseTarget, formatTarget } from '@/domain/athletes/athleteTargets';
import { formatExerciseSummary } from '@/domain/exercises/exerciseSummary';
import { calculateLoad, type LoadProblem } from '@/domain/training/load';
import { useUnits } from '@/hooks/useUnits';

const PROBLEM_LABELS: Record<LoadProblem['type'], string> = {
  missingBodyMass: 'No body mass',
  missingProfile: 'No profile',
  unusableProfile: 'Redo profile',
  targetSpeedTooHigh: 'Too fast',
  loadOutOfRange: 'Out of range',
};

interface TargetRowProps {
  exerciseTarget: ExerciseTarget;
  onPress: () => void;
}

/** An exercise with the athlete's target, if any, and the load that results. */
export function TargetRow({ exerciseTarget, onPress }: TargetRowProps): ReactNode {
  const units = useUnits();
  const { exercise, target } = exerciseTarget;
  const { loadKg, problem } = calculateLoad(exerciseTarget);
  const subtitle = target
    ? `Target ${formatTarget(target, units)}`
    : formatExerciseSummary(exercise, units);
  const trailing = problem ? (
    <Badge tone="warning" label={PROBLEM_LABELS[problem.type]} />
  ) : (
    <Column align="flex-end">
      <ValueText
        variant="cardTitle"
        value={units.load.formatNumber(loadKg)}
        unit={units.load.symbol}
      />
      {exercise.synchro && (
        <AppText variant="caption" color="secondaryText">
          per machine
        </AppText>
      )}
    </Column>
  );
  return (
    <ListRow
      hasChevron
      title={exercise.name}
      subtitle={subtitle}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
