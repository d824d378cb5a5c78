import { useThemeColors } from '@airmark/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { styles } from '../styles';

type PanelSurfaceProps = PropsWithChildren<{ label: string }>;

export function PanelSurface({ label, children }: PanelSurfaceProps): ReactElement {
  const { background, border } = useThemeColors();
  return (
    <View
      role="region"
      aria-label={label}
      style={[styles.panel, { backgroundColor: background, borderColor: border }]}
    >
      <ScrollView contentContainerStyle={styles.panelContent}>{children}</ScrollView>
    </View>
  );
}
