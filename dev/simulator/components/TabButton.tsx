import { Icon, useThemeColors } from '@airmark/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { styles } from '../styles';

type TabButtonProps = { onPress: () => void };

/** Narrower than the screen margin, so that it covers no control of the app. */
export function TabButton({ onPress }: TabButtonProps): ReactElement {
  const { gold } = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label="Open the mat simulator"
      onPress={onPress}
      style={[styles.tab, { backgroundColor: gold }]}
    >
      <Icon icon={ChevronLeft} size={16} color="background" />
    </Pressable>
  );
}
