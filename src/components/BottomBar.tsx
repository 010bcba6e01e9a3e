import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { useColors } from './theme';
import { useGutterStyle } from './useGutterStyle';

/** A full-width bar at the bottom of the window that clears the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const gutterStyle = useGutterStyle();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View
      style={[
        styles.bar,
        gutterStyle,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
});
