import { PermissionsAndroid } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Before Android 12 a scan counts as locating the user, and has no permission of its own. */
export async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === RESULTS.GRANTED);
}
