import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../display/Icon';
import { useUiLabels } from '../provider/UiLabels';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 88;
const RETURN_DURATION_MS = 160;

type SwipeToDeleteProps = PropsWithChildren<{
  /** The accessible name of the row. */
  label: string;
  onDelete: () => void;
}>;

/** Calls `onDelete` after a swipe to the left, or the row's accessibility action. */
export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const labels = useUiLabels();
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(event => offsetX.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    });

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      accessibilityActions={[{ name: 'delete', label: labels.delete }]}
      onAccessibilityAction={() => onDelete()}
      className="overflow-hidden"
    >
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={rowStyle}>
          {children}
          <View className="absolute inset-y-0 left-full ml-px w-full justify-center bg-danger pl-6">
            <Icon icon={Trash} color="background" />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
