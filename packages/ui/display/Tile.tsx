import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

type TileProps = { tone?: Tone; icon?: LucideIcon; children?: ReactNode };

/** The rounded square at the start of a row. It holds an icon, a pictogram or a short label. */
export function Tile({ tone = 'accent', icon, children }: TileProps): ReactElement {
  const { backgroundClassName, color } = TONES[tone];
  return (
    <View
      className={`min-h-10 min-w-10 items-center justify-center rounded-tile p-1 ${backgroundClassName}`}
    >
      {icon ? <Icon icon={icon} color={color} /> : children}
    </View>
  );
}
