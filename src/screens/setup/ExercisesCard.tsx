import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { CheckboxRow } from '@/components/forms/CheckboxRow';
import type { Exercise } from '@/domain/entities';
import { formatExerciseSummary } from '@/domain/exercises/exerciseSummary';
import { useUnits } from '@/hooks/useUnits';
import { ExerciseFormSheet } from '@/screens/exercises/ExerciseFormSheet';

interface ExercisesCardProps {
  exercises: Exercise[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ExercisesCard({ exercises, selectedIds, onChange }: ExercisesCardProps): ReactNode {
  const units = useUnits();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Card
      title="Exercises"
      accessory={
        <Button
          label="New exercise"
          icon="add"
          variant="link"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {exercises.length === 0 ? (
        <EmptyState
          isInline
          icon="barbell"
          title="No exercises yet"
          message="An exercise sets the mode, distance and load."
        />
      ) : (
        <DividedList>
          {exercises.map((exercise) => (
            <CheckboxRow
              key={exercise.id}
              title={exercise.name}
              subtitle={formatExerciseSummary(exercise, units)}
              value={selectedIds.includes(exercise.id)}
              onChange={() => onChange(xor(selectedIds, [exercise.id]))}
            />
          ))}
        </DividedList>
      )}
      {isCreating && (
        <ExerciseFormSheet
          onCreated={({ id }) => onChange([...selectedIds, id])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Card>
  );
}
