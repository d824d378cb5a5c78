import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

const POLL_INTERVAL_MS = 100;

/**
 * The time until `endsAtMs`, rounded up to a multiple of `stepMs`, or 0 for a null `endsAtMs`.
 * It re-renders once per step, so call it in the smallest component that shows the time.
 */
export function useRemainingMs(endsAtMs: number | null, stepMs: number): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (endsAtMs === null || clock.now() >= endsAtMs) clearInterval(timer);
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [clock, endsAtMs],
  );
  return useSyncExternalStore(subscribe, () =>
    endsAtMs === null ? 0 : Math.ceil(Math.max(0, endsAtMs - clock.now()) / stepMs) * stepMs,
  );
}
