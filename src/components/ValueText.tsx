import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { AppText } from './AppText';

interface ValueTextProps {
  /** The formatted number; null shows a dash without the unit. */
  value: string | null;
  unit?: string;
  variant?: TextVariant;
  unitVariant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A number followed by its smaller unit, which reads as one text: "8.84 m/s". */
export function ValueText({
  value,
  unit,
  variant = 'heading',
  unitVariant = 'detail',
  color = 'text',
  unitColor = 'secondaryText',
}: ValueTextProps): ReactNode {
  return (
    <AppText
      isNumeric
      variant={variant}
      color={value === null ? unitColor : color}
      numberOfLines={1}
    >
      {value ?? '–'}
      {value !== null && unit !== undefined && (
        <AppText variant={unitVariant} weight="medium" color={unitColor} style={styles.unit}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android applies a nested text's line height to the whole line, which would clip the number.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
