import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { Tile } from '../display/Tile';
import type { Tone } from '../theme/tones';
import { RingedIcon } from './RingedIcon';

type StatusViewProps = {
  icon: LucideIcon;
  title: string;
  message?: ReactNode;
  tone?: Tone;
  isPulsing?: boolean;
  /** Uses a small icon, for a status inside a card, list or sheet. */
  isCompact?: boolean;
  /** The next step, usually one button. */
  children?: ReactNode;
};

/** An empty, waiting or error state, centered in the space that it is given. */
export function StatusView({
  icon,
  title,
  message,
  tone = 'accent',
  isPulsing = false,
  isCompact = false,
  children,
}: StatusViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1.5 py-4">
      {isCompact ? (
        <Tile icon={icon} tone={tone} />
      ) : (
        <RingedIcon icon={icon} tone={tone} isPulsing={isPulsing} />
      )}
      <Text
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        className="mt-2 text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-4 max-w-full items-center gap-2">{children}</View> : null}
    </View>
  );
}
