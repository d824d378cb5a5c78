import { Button } from '@airmark/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useMatState } from '@/hooks/useMatState';
import { useServices } from '@/hooks/useServices';

import type { PairingPhase } from '../pairingPhase';

type PairingActionProps = { phase: PairingPhase; onLeave: () => void };

/** The main button of `phase`. */
export function PairingAction({ phase, onLeave }: PairingActionProps): ReactElement {
  const { t } = useTranslation();
  const { mat } = useAccount();
  const { systemSettings } = useServices();
  const currentMat = useMatState(state => state.mat);

  function retryConnection(): void {
    if (currentMat) void mat.connect(currentMat);
  }

  switch (phase) {
    case 'permissionDenied':
    case 'locationPermissionDenied':
      return (
        <Button
          icon={Settings}
          label={t('mat.pairing.openSettings')}
          onPress={() => void systemSettings.openAppSettings()}
        />
      );
    case 'locationOff':
    case 'scanFailed':
    case 'noneFound':
    case 'found':
      return (
        <Button
          variant={phase === 'found' ? 'secondary' : 'primary'}
          icon={RefreshCw}
          label={t('mat.pairing.searchAgain')}
          onPress={mat.startScan}
        />
      );
    case 'connectFailed':
      return <Button icon={RefreshCw} label={t('common.tryAgain')} onPress={retryConnection} />;
    case 'connected':
      return <Button label={t('common.done')} onPress={onLeave} />;
    default:
      return <Button variant="secondary" label={t('mat.pairing.notNow')} onPress={onLeave} />;
  }
}
