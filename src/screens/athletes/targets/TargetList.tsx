import type { ReactNode } from 'react';
import { DividedList } from '@/components/DividedList';
import type { ExerciseTarget } from '@/domain/athletes/athleteTargets';
import { TargetRow } from './TargetRow';

export interface TargetListProps {
  exerciseTargets: ExerciseTarget[];
  onSelect: (exerciseTarget: ExerciseTarget) => void;
}

export function TargetList({ exerciseTargets, onSelect }: TargetListProps): ReactNode {
  return (
    <DividedList>
      {exerciseTargets.map((exerciseTarget) => (
        <TargetRow
          key={exerciseTarget.exercise.id}
          exerciseTarget={exerciseTarget}
          onPress={() => onSelect(exerciseTarget)}
        />
      ))}
    </DividedList>
  );
}
