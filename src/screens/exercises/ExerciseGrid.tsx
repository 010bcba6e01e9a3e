import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flex';
import { SearchField } from '@/components/forms/SearchField';
import { type SizeClass, useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import type { Exercise } from '@/domain/entities';
import { CATEGORY_LABELS, MODE_LABELS } from '@/domain/labels';
import { createSearchKey } from '@/domain/text';
import { ExerciseCard } from './ExerciseCard';

const COLUMN_COUNTS: Record<SizeClass, number> = { compact: 1, medium: 2, expanded: 3 };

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
  const columnCount = COLUMN_COUNTS[useSizeClass()];
  const matches = filterExercises(exercises, searchText);
  return (
    <Column flex={1} gap="sm">
      <SearchField label="Search exercises" value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title="No exercises match"
          message="Check the spelling, or search for a mode such as “assisted”."
        />
      ) : (
        <Column flex={1} style={styles.grid}>
          <FlashList
            data={matches}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // Otherwise an exercise that sorts first is inserted above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
              <ExerciseCard
                exercise={item}
                onEdit={() => onEdit(item)}
                onDuplicate={() => onDuplicate(item)}
              />
            )}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Cancels the cards' outer margins, which form the gaps between columns.
  grid: { marginHorizontal: -SPACING.md / 2 },
  content: { paddingBottom: SPACING.md },
});
