import type { BleManager } from 'react-native-ble-plx';

import type { MatProfile } from '../profiles/MatProfile';

/** Finds the profile from the mat's services, because a connection by id has no advertisement. */
export async function discoverProfile(
  manager: BleManager,
  matId: string,
  profiles: readonly MatProfile[],
): Promise<MatProfile> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(matId);
  // On iOS, `serviceUUIDs` of a connected device is null even after discovery.
  const serviceUuids = (await manager.servicesForDevice(matId)).map(service => service.uuid);
  const profile = profiles.find(({ events }) => serviceUuids.includes(events.serviceUuid));
  if (!profile) throw new Error(`Device ${matId} has the event service of no mat profile`);
  return profile;
}
