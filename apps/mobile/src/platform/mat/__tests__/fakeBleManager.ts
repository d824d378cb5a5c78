import { BleErrorCode, State } from 'react-native-ble-plx';

import type { FakePeripheral } from './fakePeripherals';

type Listener<T> = (error: Error | null, value: T | null) => void;
type Monitor = { uuid: string; listener: Listener<{ value: string | null }> };

const DEFAULT_MTU = 23;
const ATT_HEADER_LENGTH = 3;

function createError(errorCode: BleErrorCode) {
  return Object.assign(new Error(`BleError ${errorCode}`), { errorCode });
}

function addListener<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** Native events reach JavaScript after the call that caused them has returned. */
function deferCall(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** A `BleManager` for one link at a time, with the library's behavior on Android and iOS. */
export function createFakeBleManager(peripherals: FakePeripheral[]) {
  const stateListeners = new Set<(state: State) => void>();
  const disconnectListeners = new Set<{ id: string; listener: Listener<object> }>();
  const monitors = new Set<Monitor>();
  const scanListeners: Listener<object>[] = [];
  const system = {
    adapterState: State.PoweredOn,
    isInRange: true,
    isDiscoveryStalled: false,
    connected: undefined as FakePeripheral | undefined,
    readUuids: [] as string[],
  };
  let isDiscovered = false;
  let mtu = DEFAULT_MTU;
  let rejectAttempt: ((error: Error) => void) | undefined;

  function endMonitor(monitor: Monitor, errorCode: BleErrorCode) {
    deferCall(() => {
      if (monitors.delete(monitor)) monitor.listener(createError(errorCode), null);
    });
  }

  /** The event fires for a lost link, a failed attempt and a cancellation, always without an error. */
  function endConnection(id: string) {
    rejectAttempt?.(createError(BleErrorCode.OperationCancelled));
    rejectAttempt = undefined;
    system.connected = undefined;
    monitors.forEach(monitor => endMonitor(monitor, BleErrorCode.DeviceDisconnected));
    deferCall(() =>
      disconnectListeners.forEach(entry => entry.id === id && entry.listener(null, { id })),
    );
  }

  function hasCharacteristic(uuid: string) {
    return isDiscovered && system.connected !== undefined && uuid in system.connected.values;
  }

  const manager = {
    onStateChange(listener: (state: State) => void, emitsCurrentState = false) {
      if (emitsCurrentState) deferCall(() => listener(system.adapterState));
      return addListener(stateListeners, listener);
    },
    startDeviceScan(filterUuids: string[] | null, _options: unknown, listener: Listener<object>) {
      scanListeners.push(listener);
      for (const {
        id,
        name,
        localName = null,
        advertisedServiceUuids: serviceUUIDs,
      } of peripherals) {
        if (filterUuids && !filterUuids.some(uuid => serviceUUIDs?.includes(uuid))) continue;
        deferCall(() => listener(null, { id, name, localName, serviceUUIDs, rssi: -60 }));
      }
      return Promise.resolve();
    },
    /** Removes only the latest listener, so a scan that started during another leaks one. */
    stopDeviceScan: () => Promise.resolve(void scanListeners.pop()),
    connectToDevice(id: string) {
      if (rejectAttempt ?? system.connected) endConnection(id);
      const peripheral = peripherals.find(candidate => candidate.id === id);
      // Without a timeout, an attempt waits for an absent device indefinitely.
      if (!peripheral || !system.isInRange)
        return new Promise((_resolve, reject) => (rejectAttempt = reject));
      system.connected = peripheral;
      isDiscovered = false;
      mtu = DEFAULT_MTU;
      return Promise.resolve({ id, name: peripheral.name });
    },
    cancelDeviceConnection(id: string) {
      if (!rejectAttempt && system.connected?.id !== id)
        return Promise.reject(createError(BleErrorCode.DeviceNotConnected));
      endConnection(id);
      return Promise.resolve({ id });
    },
    onDeviceDisconnected: (id: string, listener: Listener<object>) =>
      addListener(disconnectListeners, { id, listener }),
    isDeviceConnected: (id: string) => Promise.resolve(system.connected?.id === id),
    discoverAllServicesAndCharacteristicsForDevice(id: string) {
      if (system.isDiscoveryStalled) return new Promise(() => undefined);
      isDiscovered = true;
      // iOS fills `serviceUUIDs` only in scan results.
      return Promise.resolve({ id, serviceUUIDs: null });
    },
    servicesForDevice: () =>
      Promise.resolve(isDiscovered ? system.connected?.serviceUuids.map(uuid => ({ uuid })) : []),
    requestMTUForDevice(id: string, requestedMtu: number) {
      mtu = requestedMtu;
      return Promise.resolve({ id });
    },
    readCharacteristicForDevice(_id: string, _serviceUuid: string, uuid: string) {
      system.readUuids.push(uuid);
      if (!hasCharacteristic(uuid))
        return Promise.reject(createError(BleErrorCode.CharacteristicNotFound));
      const payload = system.connected?.values[uuid];
      return Promise.resolve({ value: payload ? btoa(payload) : null });
    },
    monitorCharacteristicForDevice(
      _id: string,
      _serviceUuid: string,
      uuid: string,
      listener: Monitor['listener'],
    ) {
      const monitor = { uuid, listener };
      monitors.add(monitor);
      if (!hasCharacteristic(uuid)) endMonitor(monitor, BleErrorCode.CharacteristicNotFound);
      return { remove: () => endMonitor(monitor, BleErrorCode.OperationCancelled) };
    },
  };

  return {
    manager,
    system,
    countScanListeners: () => scanListeners.length,
    countLinkListeners: () => monitors.size + disconnectListeners.size,
    /** Truncates each payload to the link's MTU and sends it in base64. */
    sendNotifications(uuid: string, payloads: (string | null)[]) {
      for (const payload of payloads) {
        const value = payload === null ? null : btoa(payload.slice(0, mtu - ATT_HEADER_LENGTH));
        monitors.forEach(monitor => monitor.uuid === uuid && monitor.listener(null, { value }));
      }
    },
    /** As on iOS, no disconnect event follows. */
    setAdapterState(state: State) {
      system.adapterState = state;
      if (state !== State.PoweredOn) system.connected = undefined;
      stateListeners.forEach(listener => listener(state));
    },
    dropLink: () => endConnection(system.connected!.id),
    failMonitors: () =>
      monitors.forEach(monitor =>
        endMonitor(monitor, BleErrorCode.CharacteristicNotifyChangeFailed),
      ),
    failScan: (errorCode: BleErrorCode) =>
      scanListeners.forEach(listener => listener(createError(errorCode), null)),
  };
}
