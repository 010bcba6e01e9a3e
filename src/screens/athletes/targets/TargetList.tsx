import { type ReactNode, useState } from 'react';
import { DividedList } from '@/components/DividedList';
import type { ExerciseTarget } from '@/domain/athleteTargets';
import { TargetFormSheet } from './TargetFormSheet';
import { TargetRow } from './TargetRow';

/** Rows of targets, each of which opens its editor. */
export function TargetList({ exerciseTargets }: { exerciseTargets: ExerciseTarget[] }): ReactNode {
  const [editedTarget, setEditedTarget] = useState<ExerciseTarget | null>(null);
  return (
    <>
      <DividedList>
        {exerciseTargets.map((exerciseTarget) => (
          <TargetRow
            key={exerciseTarget.exercise.id}
            exerciseTarget={exerciseTarget}
            onPress={() => setEditedTarget(exerciseTarget)}
          />
        ))}
      </DividedList>
      {editedTarget && (
        <TargetFormSheet exerciseTarget={editedTarget} onClose={() => setEditedTarget(null)} />
      )}
    </>
  );
}
