import { Banner, Button, Screen, ScreenScrollView, showToast } from '@airmark/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { NavigationBar } from '@/components/NavigationBar';
import { useLeaveScreen } from '@/hooks/useLeaveScreen';
import { useMatState } from '@/hooks/useMatState';
import type { ScreenProps } from '@/screens/ScreenProps';

import { NearbyMats } from './components/NearbyMats';
import { PairingAction } from './components/PairingAction';
import { PairingHelpSheet } from './components/PairingHelpSheet';
import { PairingStatus } from './components/PairingStatus';
import type { PairingPhase } from './pairingPhase';
import { usePairing } from './usePairing';

const PHASES_WITH_LIST: readonly PairingPhase[] = [
  'scanning',
  'found',
  'noneFound',
  'connecting',
  'connectFailed',
  'connected',
];

/** In points at the default text size. In a shorter window the large icon would push the list out of view. */
const MIN_HEIGHT_FOR_LARGE_ICON = 660;

export function MatPairingScreen({ navigation, route }: ScreenProps<'MatPairing'>): ReactElement {
  const { t } = useTranslation();
  const { continuesToSetup, protocolId } = route.params ?? {};
  const leaveScreen = useLeaveScreen();
  const phase = usePairing();
  const isMatUnsaved = useMatState(state => state.isPreferredMatUnsaved);
  const hasMats = useMatState(state => state.nearbyMats.length > 0 || state.status === 'connected');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const hasList = PHASES_WITH_LIST.includes(phase);
  const isCompact = hasList && hasMats && height / fontScale < MIN_HEIGHT_FOR_LARGE_ICON;

  useEffect(() => {
    if (continuesToSetup && phase === 'connected') {
      if (isMatUnsaved) {
        showToast({ id: 'matUnsaved', tone: 'warning', message: t('mat.pairing.notRemembered') });
      }
      navigation.popTo('SessionSetup', protocolId ? { protocolId } : undefined, { merge: true });
    }
  }, [continuesToSetup, isMatUnsaved, navigation, phase, protocolId, t]);

  return (
    <Screen
      header={<NavigationBar title={t('mat.pairing.title')} />}
      footer={
        <>
          {hasList && (
            <Button
              variant="link"
              size="small"
              label={t('mat.help.title')}
              onPress={() => setIsHelpOpen(true)}
            />
          )}
          <PairingAction phase={phase} onLeave={leaveScreen} />
        </>
      }
    >
      <ScreenScrollView>
        {phase === 'poweredOff' && (
          <Banner
            title={t('mat.pairing.bluetoothOff.title')}
            message={t('mat.pairing.bluetoothOff.message')}
          />
        )}
        <View className={hasList ? 'pt-3' : 'grow'}>
          <PairingStatus phase={phase} isCompact={isCompact} />
          {hasList && <NearbyMats />}
        </View>
      </ScreenScrollView>
      {isHelpOpen && <PairingHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
