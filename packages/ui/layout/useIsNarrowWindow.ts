import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
