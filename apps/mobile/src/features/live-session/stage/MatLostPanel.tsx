import { Button, StatusView, useAnnouncement } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useMatState } from '@/hooks/useMatState';
import { isConnectionPending } from '@/stores/matStore';

import { useLiveLayout } from '../useLiveLayout';
import { useRemainingMs } from '../useRemainingMs';

function RetryCountdown(): string {
  const { t } = useTranslation();
  const deadlineMs = useMatState(state => state.reconnectDeadlineMs);
  return t('live.mat.trying', { seconds: useRemainingMs(deadlineMs, 1000) / 1000 });
}

function ReconnectActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mat } = useAccount();
  const hasPreferredMat = useMatState(state => state.preferredMat !== null);
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {hasPreferredMat && (
        <Button size="small" label={t('live.mat.reconnect')} onPress={mat.reconnect} />
      )}
      <Button
        size="small"
        variant={hasPreferredMat ? 'secondary' : 'primary'}
        label={t('live.mat.chooseMat')}
        onPress={() => navigation.navigate('MatPairing')}
      />
    </View>
  );
}

type MatLostPanelProps = { jumpCount: number };

export function MatLostPanel({ jumpCount }: MatLostPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useLiveLayout();
  const status = useMatState(state => state.status);
  const name = useMatState(state => state.preferredMat?.name) ?? t('mat.unnamed');
  const isBluetoothOff = useMatState(state => state.bluetoothState === 'poweredOff');
  const isConnecting = isConnectionPending(status);
  const linkStatus = isConnecting || status === 'reconnectFailed' ? status : 'disconnected';
  const title = t(`live.mat.titles.${isBluetoothOff ? 'bluetoothOff' : linkStatus}`, { name });
  useAnnouncement(title);

  return (
    <StatusView
      icon={isConnecting ? BluetoothSearching : BluetoothOff}
      tone="warning"
      isPulsing={isConnecting}
      isCompact={isShort}
      title={title}
      message={
        <>
          {t('live.mat.saved', { count: jumpCount })}{' '}
          {status === 'reconnecting' && !isBluetoothOff ? (
            <RetryCountdown />
          ) : (
            t(isBluetoothOff ? 'live.mat.bluetoothOff' : 'live.mat.checkMat')
          )}
        </>
      }
    >
      {!isConnecting && <ReconnectActions />}
    </StatusView>
  );
}
