import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

const NEARBY_DEVICES_PERMISSIONS: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

/**
 * Android's adapter state ignores permission, so it needs this check. iOS reports a denial in the
 * adapter state, and Android 11 and older connect without a runtime permission.
 */
export async function isAndroidPermissionMissing(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return false;
  const grants = await Promise.all(
    NEARBY_DEVICES_PERMISSIONS.map(permission => PermissionsAndroid.check(permission)),
  );
  return grants.includes(false);
}

export async function requestAndroidPermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await PermissionsAndroid.requestMultiple(
    Platform.Version < ANDROID_12_API_LEVEL
      ? ['android.permission.ACCESS_FINE_LOCATION']
      : NEARBY_DEVICES_PERMISSIONS,
  );
}
