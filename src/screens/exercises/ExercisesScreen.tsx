import { omit } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Exercise } from '@/domain/entities';
import { STARTER_EXERCISES } from '@/domain/exercises/exercisePresets';
import type { ExerciseFields } from '@/domain/exercises/exerciseRules';
import { useExercises } from '@/hooks/exerciseQueries';
import { TabScreen } from '@/screens/home/TabScreen';
import { FirstDownloadGate } from '@/screens/sync/FirstDownloadGate';
import { ExerciseFormSheet } from './ExerciseFormSheet';
import { ExerciseGrid } from './ExerciseGrid';

function createCopy(exercise: Exercise): ExerciseFields {
  return { ...omit(exercise, ['id', 'updatedAt']), name: `${exercise.name} copy` };
}

export function ExercisesScreen(): ReactNode {
  const { repositories } = useCoachServices();
  const exercisesQuery = useExercises();
  const [form, setForm] = useState<{ exercise?: Exercise; template?: ExerciseFields } | null>(null);
  const addStarterSet = useAction('Couldn’t add the starter set', () =>
    repositories.exercises.createExercises(STARTER_EXERCISES),
  );
  const exerciseCount = exercisesQuery.data?.length ?? 0;
  const createAction = {
    label: 'Create exercise',
    icon: 'add',
    onPress: (): void => setForm({}),
  } as const;

  return (
    <TabScreen
      title="Exercises"
      count={exerciseCount}
      actions={exerciseCount > 0 ? [createAction] : []}
    >
      <QueryView query={exercisesQuery}>
        {(exercises) =>
          exercises.length > 0 ? (
            <ExerciseGrid
              exercises={exercises}
              onEdit={(exercise) => setForm({ exercise })}
              onDuplicate={(exercise) => setForm({ template: createCopy(exercise) })}
            />
          ) : (
            <FirstDownloadGate>
              <EmptyState
                icon="barbell"
                title="Build your library"
                message="Save a mode, load and distance once, then set up the machine in one tap."
              >
                <Button {...createAction} />
                <Button
                  label="Add a starter set"
                  variant="secondary"
                  isBusy={addStarterSet.isRunning}
                  onPress={addStarterSet.run}
                />
              </EmptyState>
            </FirstDownloadGate>
          )
        }
      </QueryView>
      {form && <ExerciseFormSheet {...form} onClose={() => setForm(null)} />}
    </TabScreen>
  );
}
