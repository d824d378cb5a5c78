import { Badge, Icon, ListRow, Spinner, Tile, useIsNarrowWindow } from '@airmark/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useMatState } from '@/hooks/useMatState';
import type { DiscoveredMat } from '@/platform/mat/MatClient';
import { isConnectionPending } from '@/stores/matStore';

const STRONG_SIGNAL_MIN_DBM = -65;
const FAIR_SIGNAL_MIN_DBM = -80;

const SIGNAL_ICONS = { strong: Signal, fair: SignalHigh, weak: SignalMedium, unknown: Bluetooth };

function classifySignal(rssi: number | null): keyof typeof SIGNAL_ICONS {
  // iOS reports 127 when it has no reading.
  if (rssi === null || rssi >= 0) return 'unknown';
  if (rssi >= STRONG_SIGNAL_MIN_DBM) return 'strong';
  return rssi >= FAIR_SIGNAL_MIN_DBM ? 'fair' : 'weak';
}

type MatRowProps = { mat: DiscoveredMat };

export function MatRow({ mat }: MatRowProps): ReactElement {
  const { t } = useTranslation();
  const connection = useAccount().mat;
  const status = useMatState(state => (state.mat?.id === mat.id ? state.status : 'disconnected'));
  const batteryPercent = useMatState(state => state.batteryPercent);
  const isNarrow = useIsNarrowWindow();
  const isConnected = status === 'connected';
  const isConnecting = isConnectionPending(status);
  const signal = classifySignal(mat.rssi);

  function getSubtitle(): string | undefined {
    if (isConnected && isNarrow) {
      return batteryPercent === null
        ? t('mat.status.connected')
        : t('mat.pairing.connectedWithBattery', { batteryPercent });
    }
    if (isConnected && batteryPercent !== null) return t('mat.pairing.battery', { batteryPercent });
    return signal === 'unknown' ? undefined : t(`mat.pairing.signal.${signal}`);
  }

  return (
    <ListRow
      title={mat.name ?? t('mat.unnamed')}
      subtitle={getSubtitle()}
      leading={
        <Tile
          icon={SIGNAL_ICONS[signal]}
          tone={isConnected || isConnecting ? 'accent' : 'neutral'}
        />
      }
      trailing={
        <>
          {isConnected && !isNarrow && <Badge tone="success" label={t('mat.status.connected')} />}
          {isConnected && isNarrow && <Icon icon={Check} color="success" />}
          {isConnecting && <Spinner />}
        </>
      }
      hasChevron={!isConnected && !isConnecting}
      onPress={isConnected ? undefined : () => void connection.connect(mat)}
    />
  );
}
