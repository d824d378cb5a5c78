import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { MatEmitters } from '../matEmitters';
import type { MatProfile, ReadableCharacteristic } from '../profiles/MatProfile';
import { decodeValue } from './characteristics';

type MonitorContext = {
  manager: BleManager;
  matId: string;
  emitters: MatEmitters;
  /** A removed monitor still receives queued notifications, and then an error. */
  isOpen: () => boolean;
};

/** Never read this characteristic: iOS withholds notifications during a read. */
export function monitorEvents(
  { manager, matId, emitters, isOpen }: MonitorContext,
  source: MatProfile['events'],
  onError: () => void,
): Subscription {
  let previousTimeMs = 0;
  return manager.monitorCharacteristicForDevice(
    matId,
    source.serviceUuid,
    source.characteristicUuid,
    (error, characteristic) => {
      if (!isOpen()) return;
      if (error) return onError();
      const event = decodeValue(characteristic, payload => source.decode(payload, previousTimeMs));
      if (!event) return emitters.malformedNotification.emit();
      previousTimeMs = event.t;
      emitters.event.emit(event);
    },
  );
}

/** Errors are ignored: a mat may have no battery characteristic, or one that cannot notify. */
export function monitorBattery(
  { manager, matId, emitters, isOpen }: MonitorContext,
  source: ReadableCharacteristic<number>,
): Subscription {
  return manager.monitorCharacteristicForDevice(
    matId,
    source.serviceUuid,
    source.characteristicUuid,
    (_error, characteristic) => {
      const batteryPercent = decodeValue(characteristic, source.decode);
      if (isOpen() && batteryPercent !== null) emitters.batteryLevel.emit(batteryPercent);
    },
  );
}
