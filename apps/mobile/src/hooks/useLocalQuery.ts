import { useMemo } from 'react';
import { createLiveQuery } from '@/data/local/liveQuery';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { useAccount } from './useAccount';
import { useQueryResult } from './useQueryResult';

/**
 * Runs `query` during render, and again when a record or list that it read changes.
 * Pass a module-level function or one from `useCallback`.
 */
export function useLocalQuery<T>(query: (database: LocalDatabase) => T): T {
  const { database } = useAccount();
  const liveQuery = useMemo(() => createLiveQuery(database, query), [database, query]);
  return useQueryResult(liveQuery);
}
