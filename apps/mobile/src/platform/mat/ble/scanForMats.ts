import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';

import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { ScanFailure, ScanListener } from '../MatClient';
import type { MatProfile } from '../profiles/MatProfile';

function matchesProfile(device: Device, { namePrefix, events }: MatProfile): boolean {
  if (device.serviceUUIDs?.includes(events.serviceUuid)) return true;
  return (
    namePrefix !== undefined &&
    [device.localName, device.name].some(name => name?.startsWith(namePrefix))
  );
}

function toScanFailure({ errorCode }: BleError): ScanFailure {
  if (errorCode === BleErrorCode.LocationServicesDisabled) return 'locationOff';
  // In a scan, this is the library's code for Android's missing location permission.
  if (errorCode === BleErrorCode.BluetoothUnauthorized) return 'locationPermissionDenied';
  return 'scanFailed';
}

/** The returned function stops the scan, and is idempotent. */
export function scanForMats(
  manager: BleManager,
  profiles: readonly MatProfile[],
  { onDiscover, onFailure }: ScanListener,
): Unsubscribe {
  let isScanning = true;

  function handleResult(error: BleError | null, device: Device | null): void {
    if (!isScanning) return;
    if (error) return onFailure(toScanFailure(error));
    if (device && profiles.some(profile => matchesProfile(device, profile))) {
      // iOS caches `name`, whereas `localName` comes from this advertisement.
      onDiscover({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi });
    }
  }

  // No UUID filter: a mat may leave its service out of the advertisement.
  manager
    .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleResult)
    .catch((error: BleError) => handleResult(error, null));

  return () => {
    if (!isScanning) return;
    isScanning = false;
    void manager.stopDeviceScan();
  };
}
