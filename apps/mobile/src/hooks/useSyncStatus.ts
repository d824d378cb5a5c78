import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '@/application/sync/syncStatus';
import { useAccount } from './useAccount';

/** Re-renders on every local write, so call it in the smallest component that shows the status. */
export function useSyncStatus(): SyncStatus {
  const { sync } = useAccount();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
