import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

/** Android's default double-tap timeout. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Receives a button's tap, and decides whether to call its `onPress`. */
type TapHandler = (onPress: () => void, isRepeatable: boolean) => void;

export const TapHandlerContext = createContext<TapHandler>(onPress => onPress());

function createTapHandler(): TapHandler {
  // The tap that opened the screen can also be the first of a double tap.
  let lastTapAtMs = performance.now();
  return (onPress, isRepeatable) => {
    const nowMs = performance.now();
    if (nowMs - lastTapAtMs < DOUBLE_TAP_INTERVAL_MS) return;
    if (!isRepeatable) lastTapAtMs = nowMs;
    onPress();
  };
}

/** The buttons in `children` ignore the second tap of a double tap, whichever one it lands on. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [handleTap] = useState(createTapHandler);
  return <TapHandlerContext value={handleTap}>{children}</TapHandlerContext>;
}
