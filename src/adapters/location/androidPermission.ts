import {PermissionsAndroid} from 'react-native';

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;

export type LocationAccess = 'precise' | 'approximate' | 'none';

export async function readAndroidLocationAccess(
  canPrompt: boolean,
): Promise<LocationAccess> {
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return 'precise';
  }
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return 'approximate';
  }
  if (!canPrompt) {
    return 'none';
  }
  // Android 12 ignores a request for FINE without COARSE.
  await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return readAndroidLocationAccess(false);
}
