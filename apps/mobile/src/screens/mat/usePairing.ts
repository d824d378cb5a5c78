import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useMatState } from '@/hooks/useMatState';

import { getPairingPhase, type PairingPhase } from './pairingPhase';

/** Asks for permission, then scans whenever Bluetooth becomes ready or the app returns to the foreground. */
export function usePairing(): PairingPhase {
  const { mat } = useAccount();
  const [isPermissionResolved, setIsPermissionResolved] = useState(false);
  const isBluetoothReady = useMatState(state => state.bluetoothState === 'ready');

  useEffect(() => {
    void mat.requestPermission().then(() => {
      mat.startScan();
      setIsPermissionResolved(true);
    });
  }, [mat]);

  useEffect(() => {
    if (!isPermissionResolved || !isBluetoothReady) return;
    // The scan outlives the screen, so that reopening the screen does not use up a scan start.
    mat.startScan();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') mat.startScan();
    });
    return () => subscription.remove();
  }, [mat, isPermissionResolved, isBluetoothReady]);

  // Until this screen starts its scan, `scanStatus` still describes an earlier one.
  return useMatState(state =>
    getPairingPhase(isPermissionResolved ? state : { ...state, scanStatus: 'scanning' }),
  );
}
