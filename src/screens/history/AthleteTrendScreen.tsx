import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAthlete } from '@/hooks/athleteQueries';
import { useTrend } from '@/hooks/repQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { DeletedAthleteState } from '@/screens/athletes/DeletedAthleteState';
import type { ScreenProps } from '@/screens/routes';
import { TrendView } from './trend/TrendView';

function ExerciseTrends({
  athleteId,
  exerciseId,
}: {
  athleteId: string;
  exerciseId: string;
}): ReactNode {
  const [selectedId, setSelectedId] = useState(exerciseId);
  const trend = useTrend({ athleteId, exerciseId: selectedId });
  const { data: bests = [] } = useDatabaseQuery({
    queryKey: ['trendExercises', athleteId],
    tables: ['reps'],
    read: ({ reps }) => reps.listAthleteBests(athleteId),
  });
  // The exercise that was opened comes first, so that its chip is in view.
  const orderedBests = partition(bests, (best) => best.exerciseId === exerciseId).flat();
  return (
    <>
      <ChipScroller>
        {orderedBests.map((best) => (
          <Chip
            key={best.exerciseId}
            label={best.exerciseName}
            isSelected={best.exerciseId === selectedId}
            onPress={() => setSelectedId(best.exerciseId)}
          />
        ))}
      </ChipScroller>
      <QueryView query={trend}>
        {(reps) =>
          reps.length > 0 ? (
            <TrendView
              key={selectedId}
              reps={reps}
              bestRepId={bests.find((best) => best.exerciseId === selectedId)?.id}
            />
          ) : (
            <EmptyState
              icon="trending-up"
              title="No results yet"
              message="Record a rep of this exercise to start its trend."
            />
          )
        }
      </QueryView>
    </>
  );
}

export function AthleteTrendScreen({ route: { params } }: ScreenProps<'AthleteTrend'>): ReactNode {
  const athlete = useAthlete(params.athleteId).data;
  return (
    <Screen>
      <ScreenHeader title="Trend" subtitle={athlete?.name} />
      {athlete === null ? <DeletedAthleteState /> : <ExerciseTrends {...params} />}
    </Screen>
  );
}
