import { Chip } from '@airmark/ui';
import type { ReactElement } from 'react';

import { buildFlightScript } from '../scripts';
import type { Simulator } from '../simulator';
import { ControlGroup } from './ControlGroup';

const SWITCH_BOUNCE_AIR_MS = 50;
const DOUBTFUL_AIR_MS = 1050;

type FaultControlsProps = { simulator: Simulator };

export function FaultControls({ simulator: { mat, player } }: FaultControlsProps): ReactElement {
  return (
    <ControlGroup title="Send a fault">
      <Chip
        label="Invalid contact"
        onPress={() => player.play(buildFlightScript(SWITCH_BOUNCE_AIR_MS))}
      />
      <Chip
        label="Doubtful flight"
        onPress={() => player.play(buildFlightScript(DOUBTFUL_AIR_MS))}
      />
      <Chip label="Bad data" onPress={mat.emitMalformedNotification} />
      <Chip label="Restart clock" onPress={player.restartClock} />
      <Chip label="Drop link" onPress={mat.dropLink} />
    </ControlGroup>
  );
}
