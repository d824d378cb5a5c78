import type { MatEvent } from '@/domain/capture/matEvent';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export type BluetoothState =
  | 'ready'
  | 'poweredOff'
  | 'permissionDenied'
  | 'locationPermissionDenied'
  | 'locationOff'
  | 'unsupported';

export type DiscoveredMat = { id: string; name: string | null; rssi: number | null };

export type ConnectedMat = { id: string; name: string | null; firmware: string | null };

export type MatClient = {
  /** Prompts for permission where the system still allows it. */
  requestPermission: () => Promise<BluetoothState>;
  onBluetoothStateChange: (listener: (state: BluetoothState) => void) => Unsubscribe;
  /** Scans until the returned function is called. */
  scan: (onDiscover: (mat: DiscoveredMat) => void, onError: (error: Error) => void) => Unsubscribe;
  connect: (matId: string) => Promise<ConnectedMat>;
  disconnect: () => Promise<void>;
  onEvent: (listener: (event: MatEvent) => void) => Unsubscribe;
  /** A notification could not be decoded, so an event may be missing. */
  onMalformedNotification: (listener: () => void) => Unsubscribe;
  /** Fires when an established link is lost, but not after `disconnect`. */
  onDisconnect: (listener: () => void) => Unsubscribe;
  onBatteryLevel: (listener: (batteryPercent: number) => void) => Unsubscribe;
};
