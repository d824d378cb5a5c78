import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState, DiscoveredMat, ScanFailure } from '@/platform/mat/MatClient';

export const GYM_MAT: DiscoveredMat = { id: 'gym-mat', name: 'Gym mat', rssi: -52 };
export const TRACK_MAT: DiscoveredMat = { id: 'track-mat', name: 'Track mat', rssi: -88 };
export const FAKE_FIRMWARE = '1.4.2';

export type FakeMatState = {
  bluetoothState: BluetoothState;
  scanFailure: ScanFailure | null;
  nearbyMats: DiscoveredMat[];
  /** Out of range, no mat is found and none connects. */
  isInRange: boolean;
  /** Mats are found, but refuse the connection. */
  isConnectionFailing: boolean;
  /** Null for a mat that reports no battery level. */
  batteryPercent: number | null;
  connectDelayMs: number;
  /** How long the permission prompt stays open. */
  permissionDelayMs: number;
  connectedMatId: string | null;
};

export type FakeMatStore = StoreApi<FakeMatState>;

export function createFakeMatStore(): FakeMatStore {
  return createStore<FakeMatState>(() => ({
    bluetoothState: 'ready',
    scanFailure: null,
    nearbyMats: [GYM_MAT, TRACK_MAT],
    isInRange: true,
    isConnectionFailing: false,
    batteryPercent: 82,
    connectDelayMs: 0,
    permissionDelayMs: 0,
    connectedMatId: null,
  }));
}

export function listReachableMats(state: FakeMatState): DiscoveredMat[] {
  return state.bluetoothState === 'ready' && state.isInRange ? state.nearbyMats : [];
}
