import { createContext, use, useSyncExternalStore } from 'react';

import type { LiveQuery } from '@/data/local/liveQuery';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export const IsScreenFocusedContext = createContext(true);

function subscribeToNothing(): Unsubscribe {
  return () => undefined;
}

/**
 * Subscribes to `query` while the enclosing screen is focused. Covered screens stay mounted, and
 * would otherwise rerun their queries for every jump. They catch up when they regain focus.
 */
export function useQueryResult<T>(query: LiveQuery<T>): T {
  const isScreenFocused = use(IsScreenFocusedContext);
  return useSyncExternalStore(
    isScreenFocused ? query.subscribe : subscribeToNothing,
    query.getResult,
  );
}
