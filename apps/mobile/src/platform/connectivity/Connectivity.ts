import type { Unsubscribe } from '@/platform/Unsubscribe';

export type Connectivity = {
  /** Reports the current state as soon as it is known, then every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};
