import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import type { AthleteListItem } from '@/database/repositories/AthleteRepository';
import type { Collection } from '@/domain/athletes/athleteCollections';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { AthleteRow } from './AthleteRow';

const CELL_PADDING = SPACING.md / 2;

interface AthleteRowsProps {
  athletes: AthleteListItem[];
  tags: Collection[];
  /** The list scrolls to its first row when this changes. */
  filterKey: string;
  selectedId?: string;
  onSelect: (athleteId: string) => void;
}

/** Rows in one card or, on a medium window, a two-column grid of cards. */
export function AthleteRows({
  athletes,
  tags,
  filterKey,
  selectedId,
  onSelect,
}: AthleteRowsProps): ReactNode {
  const isGrid = useSizeClass() === 'medium';
  const pullToRefresh = usePullToRefresh();
  const listRef = useRef<FlashListRef<AthleteListItem>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  function renderItem({ item }: { item: AthleteListItem }): ReactElement {
    const row = (
      <AthleteRow
        athlete={item}
        tags={tags}
        isSelected={item.id === selectedId}
        onPress={onSelect}
      />
    );
    return isGrid ? <Card style={styles.gridCard}>{row}</Card> : row;
  }

  const list = (
    <FlashList
      ref={listRef}
      aria-label="Athlete list"
      data={athletes}
      numColumns={isGrid ? 2 : 1}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      // By default, rows that a wider filter adds at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={!isGrid && styles.rows}
      renderItem={renderItem}
      {...pullToRefresh}
    />
  );
  return isGrid ? (
    <View style={styles.grid}>{list}</View>
  ) : (
    <Card style={styles.listCard}>{list}</Card>
  );
}

const styles = StyleSheet.create({
  listCard: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { padding: CELL_PADDING },
  grid: { flex: 1, marginHorizontal: -CELL_PADDING, marginBottom: -SPACING.lg },
  gridCard: { flexGrow: 1, justifyContent: 'center', margin: CELL_PADDING, padding: SPACING.xs },
});
