import { useStore } from 'zustand';

import type { LiveSessionState } from '@/stores/liveSessionStore';

import { useAccount } from './useAccount';

/** `selector` must return a primitive or an object that the state holds, never a new object. */
export function useLiveSessionState<T>(selector: (state: LiveSessionState) => T): T {
  return useStore(useAccount().liveSession.store, selector);
}
