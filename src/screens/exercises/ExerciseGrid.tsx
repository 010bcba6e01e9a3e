import { type ReactNode, useState } from 'react';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { SearchField } from '@/components/forms/SearchField';
import type { Exercise } from '@/domain/entities';
import { CATEGORY_LABELS, MODE_LABELS } from '@/domain/labels';
import { createSearchKey } from '@/domain/text';
import { ExerciseCard } from './ExerciseCard';

interface ExerciseGridProps {
  exercises: Exercise[];
  onEdit: (exercise: Exercise) => void;
  onDuplicate: (exercise: Exercise) => void;
}

function filterExercises(exercises: Exercise[], searchText: string): Exercise[] {
  const words = createSearchKey(searchText).split(' ');
  return exercises.filter(({ name, category, mode }) => {
    const key = createSearchKey(`${name} ${CATEGORY_LABELS[category]} ${MODE_LABELS[mode]}`);
    return words.every((word) => key.includes(word));
  });
}

export function ExerciseGrid({ exercises, onEdit, onDuplicate }: ExerciseGridProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = filterExercises(exercises, searchText);
  return (
    <Column flex={1} gap="md">
      <SearchField label="Search exercises" value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title="No exercises match"
          message="Check the spelling, or search for a mode such as “assisted”."
        />
      ) : (
        <CardGrid
          data={matches}
          keyExtractor={({ id }) => id}
          renderCard={(exercise) => (
            <ExerciseCard
              exercise={exercise}
              onEdit={() => onEdit(exercise)}
              onDuplicate={() => onDuplicate(exercise)}
            />
          )}
        />
      )}
    </Column>
  );
}
