import { openPreferredMat } from '@/application/mat/preferredMat';
import type { KeyValueStorage } from '@/platform/storage/KeyValueStorage';

import { FAKE_FIRMWARE, GYM_MAT } from './fakeMatState';

/** Saves "Gym mat" as the preferred mat, so that the app connects to it at its next launch. */
export function pairGymMat(storage: KeyValueStorage): void {
  openPreferredMat(storage).set({
    id: GYM_MAT.id,
    name: GYM_MAT.name,
    firmware: FAKE_FIRMWARE,
    lastConnectedAt: new Date().toISOString(),
  });
}
