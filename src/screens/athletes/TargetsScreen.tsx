import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import type { ExerciseTarget } from '@/domain/athletes/athleteTargets';
import { type ScreenProps, useStackNavigation } from '@/screens/routes';
import { DeletedAthleteState } from './DeletedAthleteState';
import { TargetFormSheet } from './targets/TargetFormSheet';
import { TargetList, type TargetListProps } from './targets/TargetList';
import { useExerciseTargets } from './targets/useExerciseTargets';

function TargetCards({ exerciseTargets, onSelect }: TargetListProps): ReactNode {
  const navigation = useStackNavigation();
  if (exerciseTargets.length === 0) {
    return (
      <EmptyState
        icon="flag"
        title="Create an exercise first"
        message="A target sets one athlete’s speed, load or decrement in an exercise."
      >
        <Button
          label="Go to Exercises"
          onPress={() => navigation.popTo('Home', { screen: 'Exercises' })}
        />
      </EmptyState>
    );
  }
  const [withTarget, withoutTarget] = partition(exerciseTargets, ({ target }) => target !== null);
  return (
    <ScrollContent isNarrow>
      {withTarget.length > 0 && (
        <Card title="Own targets" subtitle="Sessions use these instead of the exercise’s preset.">
          <TargetList exerciseTargets={withTarget} onSelect={onSelect} />
        </Card>
      )}
      {withoutTarget.length > 0 && (
        <Card
          title="Exercise presets"
          subtitle="Choose an exercise to set a speed, load or decrement."
        >
          <TargetList exerciseTargets={withoutTarget} onSelect={onSelect} />
        </Card>
      )}
    </ScrollContent>
  );
}

export function TargetsScreen({ route }: ScreenProps<'Targets'>): ReactNode {
  const query = useExerciseTargets(route.params.athleteId);
  const [editedTarget, setEditedTarget] = useState<ExerciseTarget | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Targets" subtitle={query.data?.athlete.name} />
      <QueryView query={query}>
        {(data) =>
          data ? (
            <TargetCards exerciseTargets={data.exerciseTargets} onSelect={setEditedTarget} />
          ) : (
            <DeletedAthleteState />
          )
        }
      </QueryView>
      {editedTarget && (
        <TargetFormSheet exerciseTarget={editedTarget} onClose={() => setEditedTarget(null)} />
      )}
    </Screen>
  );
}
