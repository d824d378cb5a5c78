import { Chip, IconButton, StatusDot } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProtocolText } from '@/components/protocols/useProtocolText';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useMatState } from '@/hooks/useMatState';

import type { OpenOverlay } from '../Overlay';

function MatChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useMatState(state => state.status);
  const batteryPercent = useMatState(state => state.batteryPercent);
  const isConnected = status === 'connected';
  const connectedLabel =
    batteryPercent === null ? t('live.mat.connected') : t('live.mat.battery', { batteryPercent });
  const disconnectedLabel = t(status === 'disconnected' ? 'live.mat.none' : 'live.mat.lost');
  const label = isConnected ? connectedLabel : disconnectedLabel;
  return (
    <View>
      <Chip
        label={label}
        accessibilityLabel={t('live.mat.label', { status: t(`mat.status.${status}`), label })}
        leading={<StatusDot color={isConnected ? 'success' : 'warning'} />}
        onPress={() => navigation.navigate('MatPairing')}
      />
    </View>
  );
}

type SessionTopBarProps = { openOverlay: OpenOverlay };

export const SessionTopBar = memo(function SessionTopBar({
  openOverlay,
}: SessionTopBarProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLiveLayout();
  const { getShortName } = useProtocolText();
  const protocolName = useLiveSessionState(state => state.currentSet?.protocol.name ?? '');
  const shortName = useLiveSessionState(({ currentSet }) =>
    currentSet ? getShortName(currentSet.protocol) : '',
  );
  return (
    <View className="flex-row items-center justify-between gap-1.5">
      <IconButton icon={X} label={t('live.controls.leave')} onPress={() => openOverlay('exit')} />
      <Chip
        hasMenu
        isCompact={isNarrow}
        label={isNarrow ? shortName : protocolName}
        accessibilityLabel={t('live.protocolButton', { name: protocolName })}
        onPress={() => openOverlay('protocol')}
      />
      <MatChip />
    </View>
  );
});
