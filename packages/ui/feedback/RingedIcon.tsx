import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../display/Icon';
import { TONES, type Tone } from '../theme/tones';

const PULSE_PERIOD_MS = 1600;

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
  return (
    <View className="size-41 items-center justify-center rounded-full border border-border">
      {isPulsing && <Pulse tone={tone} />}
      <View className="size-31 items-center justify-center rounded-full border border-border">
        <View className={`size-22 items-center justify-center rounded-full ${backgroundClassName}`}>
          <Icon icon={icon} size={38} color={color} />
        </View>
      </View>
    </View>
  );
}
