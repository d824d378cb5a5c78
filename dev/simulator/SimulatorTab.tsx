import { ThemeScope } from '@airmark/ui';
import { useEffect, useState, type ReactElement } from 'react';

import { Overlay } from './components/Overlay';
import { TabButton } from './components/TabButton';
import type { Simulator } from './simulator';
import { SimulatorPanel } from './SimulatorPanel';

type SimulatorTabProps = { simulator: Simulator };

/** The simulator at phone width: a tab on the right edge that opens the panel over the app. */
export function SimulatorTab({ simulator }: SimulatorTabProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  // The panel closes when a script starts, because it would hide the app's response.
  useEffect(
    () =>
      simulator.player.store.subscribe((state, previousState) => {
        if (state.isPlaying && !previousState.isPlaying) setIsOpen(false);
      }),
    [simulator],
  );

  return (
    <ThemeScope theme="dark">
      {isOpen ? (
        <Overlay onClose={() => setIsOpen(false)}>
          <SimulatorPanel simulator={simulator} onClose={() => setIsOpen(false)} />
        </Overlay>
      ) : (
        <TabButton onPress={() => setIsOpen(true)} />
      )}
    </ThemeScope>
  );
}
