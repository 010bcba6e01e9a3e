import { type ReactNode, useState } from 'react';
import { CardGrid } from '@/components/CardGrid';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { SearchField } from '@/components/forms/SearchField';
import type { Exercise } from '@/domain/entities';
import { filterBySearchText } from '@/domain/filterBySearchText';
import { CATEGORY_LABELS, MODE_LABELS } from '@/domain/labels';
import { ExerciseCard } from './ExerciseCard';

interface ExerciseGridProps {
  exercises: Exercise[];
  onEdit: (exercise: Exercise) => void;
  onDuplicate: (exercise: Exercise) => void;
}

function getSearchableText({ name, category, mode }: Exercise): string {
  return `${name} ${CATEGORY_LABELS[category]} ${MODE_LABELS[mode]}`;
}

export function ExerciseGrid({ exercises, onEdit, onDuplicate }: ExerciseGridProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearchText(exercises, searchText, getSearchableText);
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
