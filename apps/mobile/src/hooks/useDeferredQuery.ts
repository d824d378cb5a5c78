import { useMemo } from 'react';
import { createDeferredQuery } from '@/data/local/deferredQuery';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { useAccount } from './useAccount';
import { useQueryResult } from './useQueryResult';

/**
 * Runs a query over long histories after the first paint, in time slices; `query` yields between
 * units of work. Returns undefined until the first result, and the previous result during a rerun.
 * Pass a module-level function or one from `useCallback`: a new function starts from undefined.
 */
export function useDeferredQuery<T>(
  query: (database: LocalDatabase) => Generator<void, T>,
  sliceMs?: number,
): T | undefined {
  const { database } = useAccount();
  const deferredQuery = useMemo(
    () => createDeferredQuery(database, query, sliceMs),
    [database, query, sliceMs],
  );
  return useQueryResult(deferredQuery);
}
