import { State, type BleManager } from 'react-native-ble-plx';

import type { BluetoothState } from '../MatClient';
import { isAndroidPermissionMissing } from './androidPermissions';

/** iOS reports `Unknown` at first, and for as long as its permission prompt is open. */
export function waitForAdapterState(manager: BleManager, timeoutMs: number): Promise<State> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolveState(State.Unknown), timeoutMs);
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown) resolveState(state);
    }, true);

    function resolveState(state: State): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    }
  });
}

export async function resolveBluetoothState(adapterState: State): Promise<BluetoothState> {
  const isPermissionMissing = await isAndroidPermissionMissing();
  if (adapterState === State.Unsupported) return 'unsupported';
  if (adapterState === State.Unauthorized || isPermissionMissing) return 'permissionDenied';
  return adapterState === State.PoweredOn ? 'ready' : 'poweredOff';
}
