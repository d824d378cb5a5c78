import { z } from 'zod';

import { createDeviceValue, type DeviceValue } from '@/data/local/deviceValue';
import type { KeyValueStorage } from '@/platform/storage/KeyValueStorage';
import type { PreferredMat } from '@/stores/matStore';

const preferredMatSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  firmware: z.string().nullable(),
  lastConnectedAt: z.string(),
});

/** The preferred mat belongs to the phone and never syncs: iOS gives a mat another id on each phone. */
export function openPreferredMat(storage: KeyValueStorage): DeviceValue<PreferredMat> {
  return createDeviceValue(storage.openStore('mat'), 'preferredMat', preferredMatSchema);
}
