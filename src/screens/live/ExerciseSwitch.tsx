import { chunk, sum } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { estimateTextWidth } from '@/components/charts/chartLayout';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { Exercise } from '@/domain/entities';
import { useSessionState, useTrainingSession } from '@/screens/control/SessionContext';
import { selectAdjacentId, SwipeSwitch } from '@/screens/control/SwipeSwitch';
import { isFocusedLaneRecording } from './selectors';

/** A chip's padding and border, and the gap after it. */
const CHIP_MARGIN_WIDTH = 30;
const ARROWS_WIDTH = 80;

/** The exercises are paged, because a scrolling row would take the swipe that switches them. */
function calculatePageSize(exercises: Exercise[], rowWidth: number): number {
  const chipWidths = exercises.map(
    ({ name }) => estimateTextWidth(name, TEXT_VARIANTS.detail.fontSize) + CHIP_MARGIN_WIDTH,
  );
  const pageSize =
    sum(chipWidths) <= rowWidth
      ? exercises.length
      : Math.floor((rowWidth - ARROWS_WIDTH) / Math.max(...chipWidths));
  return Math.max(pageSize, 1);
}

export function ExerciseSwitch(): ReactNode {
  const { controls } = useTrainingSession();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const exercises = useSessionState((state) => state.exercises);
  const selectedId = useSessionState((state) => state.focusedLane.exercise?.id);
  const isRecording = useSessionState(isFocusedLaneRecording);
  const isCompact = useSizeClass() === 'compact';
  const pages = chunk(exercises, isCompact ? 1 : calculatePageSize(exercises, rowWidth));
  const visibleExercises = pages.find((page) => page.some(({ id }) => id === selectedId)) ?? [];
  const choice = {
    ids: exercises.map(({ id }) => id),
    selectedId,
    onSelect: (exerciseId: string) => controls.selectExercise(exerciseId),
  };
  const renderArrow = (offset: 1 | -1): ReactNode =>
    pages.length > 1 && (
      <IconButton
        icon={offset > 0 ? 'chevron-forward' : 'chevron-back'}
        label={offset > 0 ? 'Next exercise' : 'Previous exercise'}
        color="secondaryText"
        disabled={isRecording}
        onPress={() => selectAdjacentId(choice, offset)}
        style={styles.arrow}
      />
    );

  return (
    <SwipeSwitch
      testID="exercise-swipe"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={[styles.row, isCompact ? styles.title : styles.chips]}
      {...choice}
    >
      {renderArrow(-1)}
      {visibleExercises.map(({ id, name }) =>
        isCompact ? (
          <AppText
            key={id}
            role="heading"
            variant="label"
            weight="bold"
            align="center"
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </AppText>
        ) : (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === selectedId}
            disabled={isRecording && id !== selectedId}
            onPress={() => choice.onSelect(id)}
            style={styles.chip}
          />
        ),
      )}
      {renderArrow(1)}
    </SwipeSwitch>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { paddingHorizontal: SPACING.sm },
  name: { flex: 1 },
  chips: { gap: SPACING.sm },
  chip: { flexShrink: 1 },
  arrow: { marginHorizontal: -SPACING.sm },
});
