import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';

interface ScrollContentProps extends ScrollViewProps {
  /** Centres the content in one readable column on a wide window. */
  isNarrow?: boolean;
}

/** The scrolling body of a `Screen`: a column of cards. */
export function ScrollContent({
  isNarrow = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, isNarrow && styles.narrow, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  narrow: { width: '100%', maxWidth: SIZES.maxColumnWidth, alignSelf: 'center' },
});
