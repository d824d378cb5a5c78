import { StatusView, useAnnouncement, type Tone } from '@airmark/ui';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatState } from '@/hooks/useMatState';

import type { PairingPhase } from '../pairingPhase';
import { ContactCheck } from './ContactCheck';

const APPEARANCE_BY_PHASE: Record<
  PairingPhase,
  { icon: LucideIcon; tone: Tone; isPulsing?: boolean }
> = {
  requestingPermission: { icon: Bluetooth, tone: 'accent' },
  permissionDenied: { icon: BluetoothOff, tone: 'warning' },
  poweredOff: { icon: BluetoothOff, tone: 'neutral' },
  unsupported: { icon: BluetoothOff, tone: 'neutral' },
  locationPermissionDenied: { icon: MapPinOff, tone: 'warning' },
  locationOff: { icon: MapPinOff, tone: 'warning' },
  scanFailed: { icon: CircleAlert, tone: 'danger' },
  scanning: { icon: Bluetooth, tone: 'accent', isPulsing: true },
  found: { icon: Bluetooth, tone: 'accent' },
  noneFound: { icon: SearchX, tone: 'neutral' },
  connecting: { icon: Bluetooth, tone: 'accent', isPulsing: true },
  connectFailed: { icon: CircleAlert, tone: 'danger' },
  connected: { icon: BluetoothConnected, tone: 'success' },
};

type PairingStatusProps = { phase: PairingPhase; isCompact: boolean };

export function PairingStatus({ phase, isCompact }: PairingStatusProps): ReactElement {
  const { t } = useTranslation();
  const name = useMatState(state => state.mat?.name) ?? t('mat.unnamed');
  const isMatUnsaved = useMatState(state => state.isPreferredMatUnsaved);
  const title = t(`mat.phases.${phase}.title`, { name });
  useAnnouncement(title);

  return (
    <StatusView
      {...APPEARANCE_BY_PHASE[phase]}
      isCompact={isCompact}
      title={title}
      message={
        phase === 'connected' && isMatUnsaved
          ? t('mat.pairing.notRemembered')
          : t(`mat.phases.${phase}.message`)
      }
    >
      {phase === 'connected' && <ContactCheck />}
    </StatusView>
  );
}
