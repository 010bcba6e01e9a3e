import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorPair, TONES } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { getInitials } from '@/domain/text';
import { AppText } from './AppText';
import { useColors } from './theme';

const VARIANT_COLORS = {
  tint: TONES.primary,
  solid: { foreground: 'onFill', background: 'primaryFill' },
  /** For use on a `primaryFill` background. */
  inverse: { foreground: 'primaryFill', background: 'onFill' },
} satisfies Record<string, ColorPair>;

interface AvatarProps {
  name: string;
  variant?: keyof typeof VARIANT_COLORS;
  isLarge?: boolean;
}

export function Avatar({ name, variant = 'tint', isLarge = false }: AvatarProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <View
      aria-hidden
      style={[styles.circle, isLarge && styles.large, { backgroundColor: colors[background] }]}
    >
      <AppText
        allowFontScaling={false}
        variant={isLarge ? 'heading' : 'detail'}
        weight="bold"
        color={foreground}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  large: { width: 64, height: 64 },
});
