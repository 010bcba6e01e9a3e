import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_ENLARGED_FONT_SIZE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from './theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const { fontSize } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={clamp(MAX_ENLARGED_FONT_SIZE / fontSize, 1, MAX_FONT_SCALE)}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  numeric: { fontVariant: ['tabular-nums'] },
});
