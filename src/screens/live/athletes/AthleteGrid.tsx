import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { useSessionState } from '@/screens/control/SessionContext';
import { AthleteCard } from './AthleteCard';
import { RestTimeProvider } from './RestTime';
import { type AthleteSummary, useAthleteSummaries } from './useAthleteSummaries';

const COLUMN_COUNTS = { strip: 1, stacked: 5, sidebar: 2 };
const VISIBLE_ROW_COUNT = 5;
/** About one row beyond the visible ones: a card is expensive to draw. */
const GRID_DRAW_DISTANCE = 80;
/** A card that is cut by no more than its margin counts as visible. */
const VISIBILITY_TOLERANCE = SPACING.sm;

interface AthleteGridProps {
  /** One horizontal row, a grid above the result, or a grid beside it. */
  variant: keyof typeof COLUMN_COUNTS;
  onSelectAthlete: (athleteId: string) => void;
}

/** Scrolls only to a card that is out of view, so that a tapped card stays under the finger. */
function scrollCardIntoView(
  list: FlashListRef<AthleteSummary>,
  index: number,
  isHorizontal: boolean,
): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const [position, size] = isHorizontal ? (['x', 'width'] as const) : (['y', 'height'] as const);
  const start = layout[position] - list.getAbsoluteLastScrollOffset();
  const overflow = Math.max(-start, start + layout[size] - list.getWindowSize()[size]);
  if (overflow > VISIBILITY_TOLERANCE)
    void list.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
}

export function AthleteGrid({ variant, onSelectAthlete }: AthleteGridProps): ReactNode {
  const listRef = useRef<FlashListRef<AthleteSummary>>(null);
  const summaries = useAthleteSummaries();
  const activeIndex = useSessionState(({ athletes, focusedLane }) =>
    athletes.findIndex(({ id }) => id === focusedLane.athlete?.id),
  );
  const isStrip = variant === 'strip';
  const scrollToActiveCard = useCallback(() => {
    if (listRef.current) scrollCardIntoView(listRef.current, activeIndex, isStrip);
  }, [activeIndex, isStrip]);

  useEffect(scrollToActiveCard, [scrollToActiveCard]);

  return (
    <RestTimeProvider>
      <View role="radiogroup" aria-label="Athletes" style={styles[variant]}>
        <FlashList
          // FlashList cannot change its direction once it is mounted.
          key={variant}
          ref={listRef}
          data={summaries}
          horizontal={isStrip}
          numColumns={COLUMN_COUNTS[variant]}
          keyExtractor={({ athlete }) => athlete.id}
          renderItem={({ item }) => (
            <AthleteCard {...item} isSmall={isStrip} onSelect={onSelectAthlete} />
          )}
          overrideProps={{ initialDrawBatchSize: VISIBLE_ROW_COUNT }}
          // The strip's cards differ in width, so scrolling to one needs its neighbours measured.
          drawDistance={isStrip ? undefined : GRID_DRAW_DISTANCE}
          onLoad={scrollToActiveCard}
          showsHorizontalScrollIndicator={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={isStrip ? styles.stripContent : undefined}
        />
      </View>
    </RestTimeProvider>
  );
}

// The negative margins cancel the cells' padding, and let the strip run to the window's edges.
const styles = StyleSheet.create({
  strip: { minHeight: 49, marginHorizontal: -SPACING.lg },
  stripContent: { paddingHorizontal: SPACING.md },
  stacked: { height: '32%', margin: -SPACING.xs, marginBottom: SPACING.xs },
  sidebar: { flex: 1, margin: -SPACING.xs },
});
