import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../display/Icon';
import { TONES, type Tone } from '../theme/tones';

const PULSE_PERIOD_MS = 1600;
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const SIZES = {
  regular: { outerRing: 'size-41', innerRing: 'size-31', disc: 'size-22', icon: 38 },
  small: { outerRing: 'size-24', innerRing: 'size-19', disc: 'size-14', icon: 26 },
};

type PulseProps = { tone: Tone };

function Pulse({ tone }: PulseProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withRepeat(withTiming(1, { duration: PULSE_PERIOD_MS }), -1)),
    [progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.55 + 0.45 * progress.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View className={`flex-1 rounded-full ${TONES[tone].backgroundClassName}`} />
    </Animated.View>
  );
}

type RingedIconProps = { icon: LucideIcon; tone: Tone; isPulsing: boolean };

export function RingedIcon({ icon, tone, isPulsing }: RingedIconProps): ReactElement {
  const { backgroundClassName, color } = TONES[tone];
  const sizes =
    SIZES[useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT ? 'small' : 'regular'];
  return (
    <View
      className={`${sizes.outerRing} items-center justify-center rounded-full border border-border`}
    >
      {isPulsing && <Pulse tone={tone} />}
      <View
        className={`${sizes.innerRing} items-center justify-center rounded-full border border-border`}
      >
        <View
          className={`${sizes.disc} items-center justify-center rounded-full ${backgroundClassName}`}
        >
          <Icon icon={icon} size={sizes.icon} color={color} />
        </View>
      </View>
    </View>
  );
}
