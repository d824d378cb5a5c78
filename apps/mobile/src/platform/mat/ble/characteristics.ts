import type { BleManager, Characteristic } from 'react-native-ble-plx';

import type { ReadableCharacteristic } from '../profiles/MatProfile';

/** Returns null if the characteristic has no value or `decode` rejects it. */
export function decodeValue<T>(
  characteristic: Characteristic | null,
  decode: (payload: string) => T,
): T | null {
  if (!characteristic?.value) return null;
  try {
    return decode(atob(characteristic.value));
  } catch {
    return null;
  }
}

/** Returns null if the profile or the mat lacks the characteristic, or its value is malformed. */
export async function readOptionalValue<T>(
  manager: BleManager,
  matId: string,
  source: ReadableCharacteristic<T> | undefined,
): Promise<T | null> {
  if (!source) return null;
  const characteristic = await manager
    .readCharacteristicForDevice(matId, source.serviceUuid, source.characteristicUuid)
    .catch(() => null);
  return decodeValue(characteristic, source.decode);
}
