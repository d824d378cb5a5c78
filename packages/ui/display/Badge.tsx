import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { backgroundClassName, color } = TONES[tone];
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2.5 ${backgroundClassName}`}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
