import { Button, MAX_ROW_FONT_SCALE, StatusDot, Text } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMatState } from '@/hooks/useMatState';
import { isConnectionPending } from '@/stores/matStore';

type StartFooterProps = { selectedCount: number; onStart: () => void };

export function StartFooter({ selectedCount, onStart }: StartFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useMatState(state => state.status);
  const name = useMatState(state => state.mat?.name) ?? t('mat.unnamed');
  const isConnected = status === 'connected';
  const canStart = isConnected && selectedCount > 0;

  function describeStatus(): string {
    if (canStart) return t('setup.matConnected', { name });
    if (isConnected) return t('setup.noSelection');
    const isConnecting = isConnectionPending(status);
    return isConnecting ? t('setup.matConnecting', { name }) : t('setup.matRequired');
  }

  return (
    <>
      <View className="min-h-7 flex-row items-center justify-center gap-2">
        <StatusDot color={canStart ? 'success' : 'warning'} />
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          className="shrink"
        >
          {describeStatus()}
        </Text>
      </View>
      {isConnected ? (
        <Button
          icon={Play}
          label={t('setup.start', { count: selectedCount })}
          isDisabled={!canStart}
          onPress={onStart}
        />
      ) : (
        <Button
          icon={Bluetooth}
          label={t('setup.connectMat')}
          onPress={() => navigation.navigate('MatPairing')}
        />
      )}
    </>
  );
}
