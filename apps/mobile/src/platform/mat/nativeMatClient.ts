import { BleManager } from 'react-native-ble-plx';

import { createBleMatClient } from './bleMatClient';
import type { MatClient } from './MatClient';
import { listMatProfiles } from './profiles/listMatProfiles';

export function createNativeMatClient(): MatClient {
  return createBleMatClient({
    createManager: () => new BleManager(),
    profiles: listMatProfiles({
      serviceUuid: process.env.EXPO_PUBLIC_MAT_SERVICE_UUID,
      characteristicUuid: process.env.EXPO_PUBLIC_MAT_CHARACTERISTIC_UUID,
    }),
  });
}
