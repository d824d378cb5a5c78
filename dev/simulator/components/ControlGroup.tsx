import { SectionHeader } from '@airmark/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { styles } from '../styles';

type ControlGroupProps = PropsWithChildren<{ title: string }>;

export function ControlGroup({ title, children }: ControlGroupProps): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}
