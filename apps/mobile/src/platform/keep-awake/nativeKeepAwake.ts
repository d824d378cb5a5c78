import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreRejection } from '@/platform/ignoreRejection';

import type { KeepAwake } from './KeepAwake';

export function createNativeKeepAwake(): KeepAwake {
  let lastLockId = 0;
  return {
    acquireWakeLock() {
      // The screen stays on until every tag is deactivated, so each lock has its own.
      lastLockId += 1;
      const tag = `wakeLock${lastLockId}`;
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
  };
}
