import type { MatEvent } from '@/domain/capture/matEvent';
import type {
  BluetoothState,
  DiscoveredMat,
  MatClient,
  ScanFailure,
} from '@/platform/mat/MatClient';
import { createMatEmitters } from '@/platform/mat/matEmitters';

import { createFakeMatClient } from './fakeMatClient';
import { createFakeMatStore, type FakeMatStore } from './fakeMatState';

export { GYM_MAT, TRACK_MAT } from './fakeMatState';

/** A `MatClient`, and the controls of the mats and the Bluetooth adapter behind it. */
export type FakeMat = {
  client: MatClient;
  store: FakeMatStore;
  /** Delivers the events synchronously. They are lost unless a mat is connected. */
  emitEvents: (events: readonly MatEvent[]) => void;
  emitMalformedNotification: () => void;
  /** The mat stays in range, so the next connection attempt succeeds. */
  dropLink: () => void;
  /** `false` drops the link too. */
  setInRange: (isInRange: boolean) => void;
  setConnectionFailure: (isConnectionFailing: boolean) => void;
  /** Any state but `ready` drops the link too. */
  setBluetoothState: (bluetoothState: BluetoothState) => void;
  setScanFailure: (scanFailure: ScanFailure | null) => void;
  setBatteryPercent: (batteryPercent: number | null) => void;
  setNearbyMats: (nearbyMats: DiscoveredMat[]) => void;
  setConnectDelayMs: (connectDelayMs: number) => void;
  setPermissionDelayMs: (permissionDelayMs: number) => void;
};

export function createFakeMat(): FakeMat {
  const store = createFakeMatStore();
  const emitters = createMatEmitters();
  const isConnected = (): boolean => store.getState().connectedMatId !== null;

  function dropLink(): void {
    if (!isConnected()) return;
    store.setState({ connectedMatId: null });
    emitters.disconnect.emit();
  }

  return {
    client: createFakeMatClient(store, emitters),
    store,
    dropLink,
    emitEvents(events) {
      if (isConnected()) events.forEach(event => emitters.event.emit(event));
    },
    emitMalformedNotification() {
      if (isConnected()) emitters.malformedNotification.emit();
    },
    setInRange(isInRange) {
      store.setState({ isInRange });
      if (!isInRange) dropLink();
    },
    setBluetoothState(bluetoothState) {
      store.setState({ bluetoothState });
      emitters.bluetoothState.emit(bluetoothState);
      if (bluetoothState !== 'ready') dropLink();
    },
    setBatteryPercent(batteryPercent) {
      store.setState({ batteryPercent });
      if (isConnected() && batteryPercent !== null) emitters.batteryLevel.emit(batteryPercent);
    },
    setConnectionFailure: isConnectionFailing => store.setState({ isConnectionFailing }),
    setScanFailure: scanFailure => store.setState({ scanFailure }),
    setNearbyMats: nearbyMats => store.setState({ nearbyMats }),
    setConnectDelayMs: connectDelayMs => store.setState({ connectDelayMs }),
    setPermissionDelayMs: permissionDelayMs => store.setState({ permissionDelayMs }),
  };
}
