import { FlashList } from '@shopify/flash-list';
import { compact, uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/QueryView';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { Athlete, Rep } from '@/domain/entities';
import { formatDayAndTime, formatRepConditions } from '@/domain/results/historyText';
import { joinDetails } from '@/domain/text';
import { useBest } from '@/hooks/repQueries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useUnits } from '@/hooks/useUnits';
import { AthletePicker } from '../AthletePicker';
import { RepSpeed } from '../RepSpeed';

interface ComparisonSheetProps {
  rep: Rep;
  /** The athlete whose reps are listed at first. */
  athlete: Athlete;
  onSelect: (repId: string) => void;
  onClose: () => void;
}

/** Selects any other rep to overlay on `rep`. An athlete's best comes first, then their newest. */
export function ComparisonSheet({
  rep,
  athlete,
  onSelect,
  onClose,
}: ComparisonSheetProps): ReactNode {
  const units = useUnits();
  const { clock } = useAppServices();
  const [listedAthlete, setListedAthlete] = useState(athlete);
  const [isChoosingAthlete, setIsChoosingAthlete] = useState(false);
  const [showsAllExercises, setShowsAllExercises] = useState(false);
  const sameExercise = { athleteId: listedAthlete.id, exerciseId: rep.exerciseId };
  const filter = showsAllExercises ? { athleteId: listedAthlete.id } : sameExercise;
  const history = usePagedQuery({
    queryKey: ['repHistory', filter],
    tables: ['reps'],
    readPage: ({ reps }, page) => reps.listRepPage(filter, { ...page, isNewestFirst: true }),
  });
  const best = useBest(sameExercise).data;

  function selectAthlete(selectedAthlete: Athlete): void {
    setListedAthlete(selectedAthlete);
    setIsChoosingAthlete(false);
  }

  if (isChoosingAthlete) {
    return (
      <Sheet hasList title="Whose rep?" onClose={() => setIsChoosingAthlete(false)}>
        <AthletePicker sessionId={rep.sessionId} onSelect={selectAthlete} />
      </Sheet>
    );
  }
  return (
    <Sheet
      hasList
      title="Compare with"
      subtitle={showsAllExercises ? 'Reps of every exercise' : `Reps of ${rep.exerciseName}`}
      onClose={onClose}
    >
      <ChipScroller>
        <Chip
          label={listedAthlete.name}
          aria-label={`Athlete: ${listedAthlete.name}`}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosingAthlete(true)}
        />
        <Chip
          label="All exercises"
          isSelected={showsAllExercises}
          onPress={() => setShowsAllExercises(!showsAllExercises)}
        />
      </ChipScroller>
      <QueryView query={history} isInline>
        {(reps) => (
          <FlashList
            data={uniqBy(compact([best, ...reps]), ({ id }) => id).filter(
              ({ id }) => id !== rep.id,
            )}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                isInline
                icon="git-compare-outline"
                title="No other reps"
                message="Choose another athlete, or all exercises."
              />
            }
            renderItem={({ item }) => (
              <ListRow
                title={formatDayAndTime(item.recordedAt, clock.now())}
                subtitle={joinDetails([
                  showsAllExercises && item.exerciseName,
                  formatRepConditions(item, units),
                ])}
                trailing={
                  <RepSpeed rep={item} bestKind={item.id === best?.id ? 'allTimeBest' : null} />
                }
                onPress={() => {
                  onSelect(item.id);
                  onClose();
                }}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
