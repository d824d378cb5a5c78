import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { MAX_ROW_FONT_SCALE } from '../lists/ListRow';
import { TONES, type Tone } from '../theme/tones';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = { message: string; title?: string; tone?: Tone; icon?: LucideIcon };

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = CircleAlert,
}: BannerProps): ReactElement {
  const { backgroundClassName, color } = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      accessible
      role="alert"
      className={`flex-row items-center gap-3 rounded-field px-4 py-3 ${backgroundClassName}`}
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {message}
        </Text>
      </View>
    </View>
  );
}
