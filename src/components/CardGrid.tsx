import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { type SizeClass, useSizeClass } from './theme';

const COLUMN_COUNTS: Record<SizeClass, number> = { compact: 1, medium: 2, expanded: 3 };
const CELL_PADDING = SPACING.md / 2;

interface CardGridProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'ListFooterComponent'
> {
  renderCard: (item: Item) => ReactNode;
}

/** A virtualised grid that fills its parent, with one to three columns by window width. */
export function CardGrid<Item>({ renderCard, ...listProps }: CardGridProps<Item>): ReactNode {
  const columnCount = COLUMN_COUNTS[useSizeClass()];
  return (
    <View style={styles.grid}>
      <FlashList
        // FlashList keeps the former rows' heights when only `numColumns` changes.
        key={columnCount}
        numColumns={columnCount}
        keyboardShouldPersistTaps="handled"
        // Otherwise an item that sorts first is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
