import type { Unsubscribe } from '@/platform/Unsubscribe';

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => Unsubscribe;
};
