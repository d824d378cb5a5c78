import { Icon, StatusDot, Text } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useMatState } from '@/hooks/useMatState';
import type { MatState } from '@/stores/matStore';

const DOT_COLORS = {
  scanning: 'accent-text',
  connecting: 'accent-text',
  connected: 'success',
  reconnecting: 'warning',
} as const;

function getDisplayStatus({
  status,
  scanStatus,
  bluetoothState,
}: MatState): keyof typeof DOT_COLORS | 'disconnected' {
  if (bluetoothState === 'poweredOff') return 'disconnected';
  if (status === 'connected' || status === 'connecting' || status === 'reconnecting') return status;
  return scanStatus === 'scanning' ? 'scanning' : 'disconnected';
}

function describeMat(state: MatState, t: TFunction): string {
  const { bluetoothState, batteryPercent, mat, preferredMat } = state;
  if (bluetoothState !== 'ready' && bluetoothState !== 'unknown')
    return t(`mat.bar.${bluetoothState}`);

  const displayStatus = getDisplayStatus(state);
  if (displayStatus === 'disconnected' || displayStatus === 'scanning') {
    return t(preferredMat ? 'mat.bar.tapToConnect' : 'mat.bar.tapToPair');
  }
  const name = mat?.name ?? t('mat.unnamed');
  return batteryPercent === null ? name : t('mat.bar.nameWithBattery', { name, batteryPercent });
}

export function MatStatusButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useMatState(getDisplayStatus);
  const description = useMatState(state => describeMat(state, t));
  const title = t(`mat.status.${status}`);

  return (
    <Pressable
      role="button"
      aria-label={t('mat.bar.label', { title, description })}
      onPress={() => navigation.navigate('MatPairing')}
      className="min-h-12 flex-1 flex-row items-center gap-1.5 pl-2.5 active:opacity-60"
    >
      <View className="w-5 items-center">
        {status === 'disconnected' ? (
          <Icon icon={BluetoothOff} color="muted" />
        ) : (
          <StatusDot color={DOT_COLORS[status]} />
        )}
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
        >
          {description}
        </Text>
      </View>
    </Pressable>
  );
}
