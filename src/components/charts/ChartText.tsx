import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextAnchor } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '../theme';

interface ChartTextProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: TextAnchor;
  color?: ColorName;
  isBold?: boolean;
  children: string;
}

/** Half the height of Inter's capitals, in ems. */
const BASELINE_OFFSET = 0.36;

/** SVG text does not follow the system's font scale by itself. */
export function useChartFontSize(): number {
  const { fontScale } = useWindowDimensions();
  return TEXT_VARIANTS.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
}

export function ChartText({
  x,
  y,
  anchor = 'start',
  color = 'secondaryText',
  isBold = false,
  children,
}: ChartTextProps): ReactNode {
  const colors = useColors();
  const fontSize = useChartFontSize();
  return (
    <Text
      transform={`translate(${x} ${y + BASELINE_OFFSET * fontSize})`}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
      fontSize={fontSize}
    >
      {children}
    </Text>
  );
}
