import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { BottomBar } from './BottomBar';
import { useColors } from './theme';
import { useGutterStyle } from './useGutterStyle';

interface ScreenProps {
  /** The content of a bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set on a tab, where the tab bar already clears the home indicator. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** A screen's background, side gutters, safe areas and keyboard avoidance. */
export function Screen({ footer, hasTabBar = false, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle();
  const paddingBottom = hasTabBar || footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.content,
          gutterStyle,
          { paddingTop: insets.top + SPACING.sm, paddingBottom },
        ]}
      >
        {children}
      </View>
      {!!footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, gap: SPACING.sm },
});
