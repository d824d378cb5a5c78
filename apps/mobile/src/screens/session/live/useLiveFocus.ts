import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { pauseSession } from '@/application/session/pauseSession';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import type { OpenOverlay } from './Overlay';

/**
 * While the screen is focused, the phone stays awake and Android's back button asks first.
 * Losing focus pauses the session, so that no jump is recorded unseen.
 */
export function useLiveFocus(openOverlay: OpenOverlay): void {
  const { keepAwake } = useServices();
  const { liveSession } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const releaseWakeLock = keepAwake.acquireWakeLock();
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openOverlay('exit');
        return true;
      });
      return () => {
        backSubscription.remove();
        releaseWakeLock();
        pauseSession(liveSession);
      };
    }, [keepAwake, liveSession, openOverlay]),
  );
}
