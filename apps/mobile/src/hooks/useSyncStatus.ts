import type { SyncStatus } from '@/application/sync/syncStatus';
import { useAccount } from './useAccount';
import { useQueryResult } from './useQueryResult';

/** Re-renders on every local write, so call it in the smallest component that shows the status. */
export function useSyncStatus(): SyncStatus {
  const { sync } = useAccount();
  return useQueryResult({ subscribe: sync.subscribe, getResult: sync.getStatus });
}
