import type { AppStateStatic } from 'react-native';

import type { AppServices } from '@/platform/AppServices';
import type { BluetoothState, ConnectedMat, MatIdentity } from '@/platform/mat/MatClient';
import { createMatStore, type MatStore } from '@/stores/matStore';

import { createMatConnector } from './matConnector';
import { createMatScanner } from './matScanner';
import { openPreferredMat } from './preferredMat';

export type MatConnection = {
  store: MatStore;
  requestPermission: () => Promise<void>;
  /** The scan ends by itself. Does nothing unless Bluetooth is ready. */
  startScan: () => void;
  /** Makes one attempt, and saves `mat` as the preferred mat if it succeeds. Never rejects. */
  connect: (mat: MatIdentity) => Promise<void>;
  /** Starts a new period of retries to the preferred mat. */
  reconnect: () => void;
  /** Disconnects too. Throws, and changes nothing, if the storage write fails. */
  forgetMat: () => void;
  stop: () => void;
};

type MatConnectionOptions = Pick<AppServices, 'matClient' | 'storage' | 'clock'> & {
  appState: Pick<AppStateStatic, 'addEventListener'>;
};

/** Keeps the phone connected to its preferred mat, and publishes the state in `store`. */
export function createMatConnection({
  matClient,
  storage,
  clock,
  appState,
}: MatConnectionOptions): MatConnection {
  const storedMat = openPreferredMat(storage);
  const store = createMatStore(storedMat.get() ?? null);
  const connector = createMatConnector({ matClient, clock, store, onConnect: savePreferredMat });
  const scanner = createMatScanner({ matClient, clock, store, onDiscover: connectIfPreferred });
  let isStopped = false;

  function savePreferredMat(mat: ConnectedMat): void {
    const preferredMat = { ...mat, lastConnectedAt: new Date(clock.now()).toISOString() };
    store.setState({ preferredMat, isPreferredMatUnsaved: false });
    try {
      storedMat.set(preferredMat);
    } catch {
      // Full storage must not break a working link. The next connection repeats the write.
      store.setState({ isPreferredMatUnsaved: storedMat.get()?.id !== mat.id });
    }
  }

  function connectIfPreferred(mat: MatIdentity): void {
    if (mat.id === store.getState().preferredMat?.id) restoreConnection();
  }

  function restoreConnection(): void {
    const { status, preferredMat, bluetoothState } = store.getState();
    if (isStopped || !preferredMat || bluetoothState !== 'ready') return;
    if (status === 'disconnected') connector.connectWithRetries(preferredMat);
    if (status === 'reconnectFailed') reconnect();
  }

  function reconnect(): void {
    const { status, preferredMat } = store.getState();
    if (!preferredMat || status === 'connected' || status === 'reconnecting') return;
    connector.reconnectWithRetries(preferredMat, { isImmediate: true });
  }

  function setBluetoothState(bluetoothState: BluetoothState): void {
    if (bluetoothState === store.getState().bluetoothState) return;
    store.setState({ bluetoothState });
    if (bluetoothState === 'ready') restoreConnection();
    else scanner.stop();
  }

  async function refreshConnection(): Promise<void> {
    const { preferredMat, bluetoothState } = store.getState();
    // The first use of Bluetooth opens the permission prompt on iOS, so it waits for pairing.
    if (!preferredMat && bluetoothState === 'unknown') return;
    setBluetoothState(await matClient.getBluetoothState());
    await matClient.verifyLink();
    restoreConnection();
  }

  const unsubscribeFromBluetoothState = matClient.onBluetoothStateChange(setBluetoothState);
  const unsubscribeFromDisconnect = matClient.onDisconnect(() => {
    const { mat } = store.getState();
    if (mat) connector.reconnectWithRetries(mat, { isImmediate: false });
  });
  const unsubscribeFromBatteryLevel = matClient.onBatteryLevel(batteryPercent =>
    store.setState({ batteryPercent }),
  );
  const appStateSubscription = appState.addEventListener('change', state => {
    if (state === 'active') void refreshConnection();
  });
  void refreshConnection();

  return {
    store,
    reconnect,
    async requestPermission() {
      setBluetoothState(await matClient.requestPermission());
    },
    startScan() {
      const { status, bluetoothState } = store.getState();
      if (isStopped || bluetoothState !== 'ready') return;
      if (status === 'connectFailed') connector.disconnect();
      scanner.start();
    },
    async connect(mat) {
      const { status, mat: currentMat } = store.getState();
      if (mat.id === currentMat?.id && (status === 'connecting' || status === 'connected')) return;
      // A scan competes with the connection for the radio.
      scanner.stop();
      await connector.connectOnce(mat);
    },
    forgetMat() {
      storedMat.clear();
      store.setState({ preferredMat: null, isPreferredMatUnsaved: false });
      connector.disconnect();
    },
    stop() {
      isStopped = true;
      unsubscribeFromBluetoothState();
      unsubscribeFromDisconnect();
      unsubscribeFromBatteryLevel();
      appStateSubscription.remove();
      scanner.stop();
      connector.disconnect();
    },
  };
}
