import { IconButton, Text, ThemeScope, useBundledFonts } from '@airmark/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConditionControls } from './components/ConditionControls';
import { DemoLogin } from './components/DemoLogin';
import { FaultControls } from './components/FaultControls';
import { PanelSurface } from './components/PanelSurface';
import { PlaybackCard } from './components/PlaybackCard';
import type { Simulator } from './simulator';
import { styles } from './styles';

const TITLE = 'Mat simulator';

type SimulatorPanelProps = { simulator: Simulator; onClose?: () => void };

/** Needs none of the app's providers. It scrolls if its parent is shorter than its content. */
export function SimulatorPanel({ simulator, onClose }: SimulatorPanelProps): ReactElement | null {
  if (!useBundledFonts()) return null;
  return (
    <ThemeScope theme="dark">
      <PanelSurface label={TITLE}>
        <View style={styles.panelHeader}>
          <Text variant="heading">{TITLE}</Text>
          {onClose && <IconButton icon={X} label="Close the simulator" onPress={onClose} />}
        </View>
        <PlaybackCard simulator={simulator} />
        <DemoLogin />
        <FaultControls simulator={simulator} />
        <ConditionControls simulator={simulator} />
      </PanelSurface>
    </ThemeScope>
  );
}
