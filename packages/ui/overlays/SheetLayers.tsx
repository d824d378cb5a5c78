import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
  BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useUiLabels } from '../provider/UiLabels';

// These replace the library's layers, which screen readers announce as untranslated sliders.

type SheetBackdropProps = BottomSheetBackdropProps & { onPress: () => void };

export function SheetBackdrop({ animatedIndex, style, onPress }: SheetBackdropProps): ReactElement {
  const labels = useUiLabels();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={labels.close}
        onPress={onPress}
        className="flex-1 bg-backdrop"
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none" />;
}

type SheetHandleProps = BottomSheetHandleProps & { indicatorStyle?: StyleProp<ViewStyle> };

export function SheetHandle({ indicatorStyle }: SheetHandleProps): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View style={indicatorStyle} className="rounded-full" />
    </View>
  );
}
