import { useStore } from 'zustand';

import type { MatState } from '@/stores/matStore';

import { useAccount } from './useAccount';

/** `selector` must return a primitive or an object that the state holds, never a new object. */
export function useMatState<T>(selector: (state: MatState) => T): T {
  return useStore(useAccount().mat.store, selector);
}
