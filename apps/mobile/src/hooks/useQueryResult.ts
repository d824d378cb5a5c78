import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

import type { LiveQuery } from '@/data/local/liveQuery';

/** Whether the screen is focused. It is a store, so that covering a screen renders nothing. */
export const ScreenFocusContext = createContext(createStore<boolean>(() => true));

/**
 * Subscribes to a query while the enclosing screen is focused. Covered screens stay mounted, and
 * would otherwise rerun their queries for every jump. They catch up when they regain focus.
 */
export function useQueryResult<T>({ subscribe, getResult }: LiveQuery<T>): T {
  const focusStore = use(ScreenFocusContext);
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      let unsubscribeFromQuery = focusStore.getState() ? subscribe(onChange) : undefined;
      const unsubscribeFromFocus = focusStore.subscribe(isFocused => {
        unsubscribeFromQuery?.();
        unsubscribeFromQuery = isFocused ? subscribe(onChange) : undefined;
        if (isFocused) onChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromQuery?.();
      };
    },
    [focusStore, subscribe],
  );
  return useSyncExternalStore(subscribeWhileFocused, getResult);
}
