import { getExpiryDelayMs } from '@/domain/capture/countdown';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { attemptWrite } from './attemptWrite';
import type { SessionContext } from './SessionContext';
import { completeSet } from './setLifecycle';

function expireCountdown(context: SessionContext): void {
  const { countdown, currentSet } = context.store.getState();
  if (countdown?.status === 'provisional') context.store.setState({ countdown: null });
  else if (currentSet) attemptWrite(context, () => completeSet(context, currentSet.id));
}

/** Ends a countdown that no landing ends: time ran out, or its first takeoff was a step-off. */
export function watchCountdown(context: SessionContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = context.store.subscribe(({ countdown }, previousState) => {
    if (countdown === previousState.countdown) return;
    clearTimeout(timer);
    const delayMs = getExpiryDelayMs(countdown, context.services.clock.now());
    if (delayMs !== null) timer = setTimeout(() => expireCountdown(context), delayMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
