import type { ColorName } from '@/constants/colors';

/** For each colour of a line, the colour of its label, which needs more contrast. */
export const SERIES_TEXT_COLORS = {
  speed: 'speed',
  force: 'forceText',
  power: 'power',
  secondaryText: 'secondaryText',
} satisfies Partial<Record<ColorName, ColorName>>;

export type SeriesColor = keyof typeof SERIES_TEXT_COLORS;
