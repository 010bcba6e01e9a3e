import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { useSizeClass } from './theme';

/** Returns the padding between the window's sides and a screen's content. */
export function useGutterStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const gutter = useSizeClass() === 'compact' ? SPACING.lg : SPACING.xl;
  return { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter };
}
