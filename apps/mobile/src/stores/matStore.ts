import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '@/domain/records/records';
import type {
  BluetoothState,
  ConnectedMat,
  DiscoveredMat,
  MatIdentity,
  ScanFailure,
} from '@/platform/mat/MatClient';

/** `reconnecting` and `reconnectFailed` follow the loss of an established link. */
export type MatStatus =
  | 'disconnected'
  | 'connecting'
  | 'connected'
  | 'connectFailed'
  | 'reconnecting'
  | 'reconnectFailed';

export function isConnectionPending(status: MatStatus): status is 'connecting' | 'reconnecting' {
  return status === 'connecting' || status === 'reconnecting';
}

export type PreferredMat = ConnectedMat & { lastConnectedAt: Timestamp };

export type MatState = {
  status: MatStatus;
  /** The mat that `status` describes. Null while `disconnected`. */
  mat: MatIdentity | null;
  preferredMat: PreferredMat | null;
  /** True if `preferredMat` could not be stored, and therefore lasts only until the app closes. */
  isPreferredMatUnsaved: boolean;
  /** Null unless the connected mat reports it. */
  batteryPercent: number | null;
  /** When the retries end, on the scale of `Clock.now`. Null unless `reconnecting`. */
  reconnectDeadlineMs: number | null;
  /** `unknown` until the app first needs Bluetooth. */
  bluetoothState: BluetoothState | 'unknown';
  scanStatus: 'idle' | 'scanning' | 'finished' | ScanFailure;
  /** The results of the latest scan, in order of discovery. */
  nearbyMats: DiscoveredMat[];
};

export type MatStore = StoreApi<MatState>;

export function createMatStore(preferredMat: PreferredMat | null): MatStore {
  return createStore<MatState>(() => ({
    status: 'disconnected',
    mat: null,
    preferredMat,
    isPreferredMatUnsaved: false,
    batteryPercent: null,
    reconnectDeadlineMs: null,
    bluetoothState: 'unknown',
    scanStatus: 'idle',
    nearbyMats: [],
  }));
}
