import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;

/** A phone in landscape has no room for a result above Arm and Stop. Tablets rotate freely. */
export function lockPhoneToPortrait(): void {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < MIN_TABLET_WIDTH) void lockAsync(OrientationLock.PORTRAIT_UP);
}
