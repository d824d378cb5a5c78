import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

/** Android's default double-tap timeout. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Receives a button's tap, and decides whether to call its `onPress`. */
type TapHandler = (onPress: () => void, isRepeatable: boolean) => void;

export const TapHandlerContext = createContext<TapHandler>(onPress => onPress());

function createTapHandler(): TapHandler {
  // The tap that opened the screen starts the first sequence.
  let sequence = { lastTapAtMs: performance.now(), tapCount: 1, isRepeatable: false };
  let onSecondPress: (() => void) | undefined;

  return (onPress, isRepeatable) => {
    const nowMs = performance.now();
    if (nowMs - sequence.lastTapAtMs >= DOUBLE_TAP_INTERVAL_MS) {
      sequence = { lastTapAtMs: nowMs, tapCount: 1, isRepeatable };
      return onPress();
    }
    if (!isRepeatable || !sequence.isRepeatable) return;

    sequence = { ...sequence, lastTapAtMs: nowMs, tapCount: sequence.tapCount + 1 };
    if (sequence.tapCount === 2) {
      onSecondPress = onPress;
      return;
    }
    if (sequence.tapCount === 3) onSecondPress?.();
    onPress();
  };
}

/**
 * Makes the buttons in `children` ignore the second tap of a double tap, whichever of them it lands
 * on. On repeatable buttons a third rapid tap shows intent, and then every tap counts.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [handleTap] = useState(createTapHandler);
  return <TapHandlerContext value={handleTap}>{children}</TapHandlerContext>;
}
