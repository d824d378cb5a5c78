import { State, type BleManager } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/platform/Unsubscribe';

import { resolveBluetoothState, waitForAdapterState } from './ble/adapterState';
import { requestAndroidPermissions } from './ble/androidPermissions';
import { openBleLink, type BleLink } from './ble/bleLink';
import { scanForMats } from './ble/scanForMats';
import type { BluetoothState, MatClient } from './MatClient';
import { createMatEmitters } from './matEmitters';
import type { MatProfile } from './profiles/MatProfile';

const ADAPTER_STATE_TIMEOUT_MS = 5000;
const PERMISSION_PROMPT_TIMEOUT_MS = 30_000;

type BleMatClientOptions = {
  /** Called at first use, because on iOS a new manager opens the permission prompt. */
  createManager: () => BleManager;
  profiles: readonly MatProfile[];
};

export function createBleMatClient({ createManager, profiles }: BleMatClientOptions): MatClient {
  const emitters = createMatEmitters();
  let manager: BleManager | undefined;
  let link: BleLink | undefined;
  let stopScan: Unsubscribe | undefined;

  function getManager(): BleManager {
    if (manager) return manager;
    manager = createManager();
    manager.onStateChange(adapterState => {
      // iOS invalidates its peripherals without a disconnect event when the adapter turns off.
      if (adapterState !== State.PoweredOn) link?.closeAsLost();
      void resolveBluetoothState(adapterState).then(emitters.bluetoothState.emit);
    });
    return manager;
  }

  async function readBluetoothState(timeoutMs: number): Promise<BluetoothState> {
    return resolveBluetoothState(await waitForAdapterState(getManager(), timeoutMs));
  }

  return {
    getBluetoothState: () => readBluetoothState(ADAPTER_STATE_TIMEOUT_MS),
    async requestPermission() {
      await requestAndroidPermissions();
      return readBluetoothState(PERMISSION_PROMPT_TIMEOUT_MS);
    },
    scan(listener) {
      stopScan?.();
      stopScan = scanForMats(getManager(), profiles, listener);
      return stopScan;
    },
    connect(matId) {
      const previousClose = link?.close();
      link = openBleLink({ manager: getManager(), matId, profiles, emitters, previousClose });
      return link.connection;
    },
    disconnect: () => void link?.close(),
    verifyLink: async () => link?.verify(),
    onBluetoothStateChange: emitters.bluetoothState.subscribe,
    onEvent: emitters.event.subscribe,
    onMalformedNotification: emitters.malformedNotification.subscribe,
    onDisconnect: emitters.disconnect.subscribe,
    onBatteryLevel: emitters.batteryLevel.subscribe,
  };
}
