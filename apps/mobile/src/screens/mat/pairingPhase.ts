import type { BluetoothState, ScanFailure } from '@/platform/mat/MatClient';
import { isConnectionPending, type MatState } from '@/stores/matStore';

export type PairingPhase =
  | 'requestingPermission'
  | Exclude<BluetoothState, 'ready'>
  | 'scanning'
  | ScanFailure
  | 'found'
  | 'noneFound'
  | 'connecting'
  | 'connectFailed'
  | 'connected';

export function getPairingPhase({
  bluetoothState,
  status,
  scanStatus,
  nearbyMats,
}: MatState): PairingPhase {
  if (bluetoothState === 'unknown') return 'requestingPermission';
  if (bluetoothState !== 'ready') return bluetoothState;
  if (status === 'connected' || status === 'connectFailed') return status;
  if (isConnectionPending(status)) return 'connecting';
  // With Bluetooth ready and no link to restore, `idle` lasts only until the screen starts a scan.
  if (scanStatus === 'idle') return status === 'reconnectFailed' ? 'connectFailed' : 'scanning';
  if (scanStatus !== 'finished') return scanStatus;
  return nearbyMats.length > 0 ? 'found' : 'noneFound';
}
