import { CHRONOPIC_PROFILE } from './chronopicProfile';
import { createGenericProfile } from './genericProfile';
import type { CharacteristicAddress, MatProfile } from './MatProfile';

/** The generic profile is included only if both of its UUIDs are given. */
export function listMatProfiles({
  serviceUuid,
  characteristicUuid,
}: Partial<CharacteristicAddress>): MatProfile[] {
  const profiles = [CHRONOPIC_PROFILE];
  if (serviceUuid && characteristicUuid) {
    profiles.push(createGenericProfile({ serviceUuid, characteristicUuid }));
  }
  return profiles;
}
