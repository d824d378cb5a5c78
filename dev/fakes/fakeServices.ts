import type { AppServices } from '@/platform/AppServices';

import {
  createFakeClipboard,
  createFakeConnectivity,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeSoundPlayer,
  createFakeSystemSettings,
  createFakeTokenStorage,
  type FakeConnectivity,
} from './deviceFakes';
import { createFakeCsvSharing, type FakeCsvSharing } from './fakeCsvSharing';
import { createFakeMat, type FakeMat } from './mat/fakeMat';
import { createMemoryStorage, type MemoryStorage } from './storage/memoryStorage';

/** `AppServices` in which every stand-in exposes its controls. */
export type FakeServices = AppServices & {
  mat: FakeMat;
  storage: MemoryStorage;
  connectivity: FakeConnectivity;
  csvSharing: FakeCsvSharing;
  soundPlayer: ReturnType<typeof createFakeSoundPlayer>;
  haptics: ReturnType<typeof createFakeHaptics>;
  keepAwake: ReturnType<typeof createFakeKeepAwake>;
  systemSettings: ReturnType<typeof createFakeSystemSettings>;
  clipboard: ReturnType<typeof createFakeClipboard>;
};

export function createFakeServices(storage = createMemoryStorage()): FakeServices {
  const mat = createFakeMat();
  return {
    apiBaseUrl: 'https://api.airmark.test',
    mat,
    matClient: mat.client,
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    connectivity: createFakeConnectivity(),
    clock: { now: () => Date.now() },
    generateId: () => globalThis.crypto.randomUUID(),
    csvSharing: createFakeCsvSharing(),
    soundPlayer: createFakeSoundPlayer(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    systemSettings: createFakeSystemSettings(),
    clipboard: createFakeClipboard(),
    DatePicker: () => null,
  };
}
