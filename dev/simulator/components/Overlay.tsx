import { useThemeColors } from '@airmark/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { styles } from '../styles';

type OverlayProps = PropsWithChildren<{ onClose: () => void }>;

export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { backdrop } = useThemeColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
      />
      {children}
    </View>
  );
}
