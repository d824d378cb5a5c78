import { PermissionsAndroid, Platform } from 'react-native';

type PermissionResults = Awaited<ReturnType<typeof PermissionsAndroid.requestMultiple>>;

/** Makes the platform Android at `androidApiLevel`, or iOS without one, with no permission granted. */
export function installFakePlatform(androidApiLevel: number | undefined) {
  const permissions = { isPromptAccepted: true, requested: [] as string[] };

  jest.replaceProperty(Platform, 'OS', androidApiLevel ? 'android' : 'ios');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidApiLevel ?? '18.0');
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(permission =>
      Promise.resolve(permissions.isPromptAccepted && permissions.requested.includes(permission)),
    );
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(requested => {
    permissions.requested.push(...requested);
    const status = permissions.isPromptAccepted ? 'granted' : 'denied';
    return Promise.resolve(
      Object.fromEntries(requested.map(permission => [permission, status])) as PermissionResults,
    );
  });
  return permissions;
}
