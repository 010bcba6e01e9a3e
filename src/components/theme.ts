import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Colors, LIGHT_COLORS } from '@/constants/colors';
import { BREAKPOINTS } from '@/constants/layout';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export type SizeClass = 'compact' | 'medium' | 'expanded';

export function useSizeClass(): SizeClass {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.expanded) return 'expanded';
  return width >= BREAKPOINTS.medium ? 'medium' : 'compact';
}
