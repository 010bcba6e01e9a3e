import type { ColorName } from '@/constants/colors';

export type SeriesColor = 'speed' | 'force' | 'power';

export const SERIES_TEXT_COLORS: Record<SeriesColor, ColorName> = {
  speed: 'speed',
  force: 'forceText',
  power: 'power',
};
