import { Dimensions } from 'react-native';
import { WINDOW_SIZES } from './windowSizes';

/** Sets the window for the next render. Each test starts with `tablet`. */
export function setWindowSize(sizeName: keyof typeof WINDOW_SIZES) {
  const metrics = { ...WINDOW_SIZES[sizeName], scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
