import { z } from 'zod';
import type { KeyValueStore } from '@/platform/storage/KeyValueStorage';
import { createDeviceValue, type DeviceValue } from './deviceValue';

/** When a sync of the account last completed on this phone, in Unix milliseconds. */
export function openLastSyncTime(deviceStore: KeyValueStore): DeviceValue<number> {
  return createDeviceValue(deviceStore, 'lastSyncedAtMs', z.number());
}
