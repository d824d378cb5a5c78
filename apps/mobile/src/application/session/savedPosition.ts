import { z } from 'zod';

import { createDeviceValue, type DeviceValue } from '@/data/local/deviceValue';
import type { LocalDatabase } from '@/data/local/localDatabase';

const positionSchema = z.object({
  sessionId: z.string(),
  athleteId: z.string(),
  protocolId: z.string(),
  setId: z.string(),
});

/** The position in the last session of this phone. It never syncs, and outlives the session. */
export function openSavedPosition({
  deviceStore,
}: Pick<LocalDatabase, 'deviceStore'>): DeviceValue<z.infer<typeof positionSchema>> {
  return createDeviceValue(deviceStore, 'sessionPosition', positionSchema);
}
