import { BrandMark } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

// In points at the default text size.
const MIN_HEIGHT_FOR_LOGO = 640;
const MIN_HEIGHT_FOR_MARGIN = 760;

/** In a short window it leaves its space to the fields and their errors. */
export function SignInLogo(): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  if (scaledHeight < MIN_HEIGHT_FOR_LOGO) return null;
  return (
    <View className={scaledHeight < MIN_HEIGHT_FOR_MARGIN ? 'mt-0' : 'mt-14'}>
      <BrandMark />
    </View>
  );
}
