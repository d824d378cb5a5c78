import type { MatEvent } from '@/domain/capture/matEvent';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export type BluetoothState = 'ready' | 'poweredOff' | 'permissionDenied' | 'unsupported';

/** The location failures occur on Android 11 and older, where only scanning needs location. */
export type ScanFailure = 'locationPermissionDenied' | 'locationOff' | 'scanFailed';

export type MatIdentity = { id: string; name: string | null };

/** `rssi` is the signal strength in dBm. */
export type DiscoveredMat = MatIdentity & { rssi: number | null };

export type ConnectedMat = MatIdentity & { firmware: string | null };

export type ScanListener = {
  onDiscover: (mat: DiscoveredMat) => void;
  onFailure: (failure: ScanFailure) => void;
};

export type MatClient = {
  /** Never prompts, provided that the user has answered the permission prompt before. */
  getBluetoothState: () => Promise<BluetoothState>;
  /** Prompts for permission where the system still allows it. */
  requestPermission: () => Promise<BluetoothState>;
  onBluetoothStateChange: (listener: (state: BluetoothState) => void) => Unsubscribe;
  /** Scans until the returned function is called. `listener` is never called synchronously. */
  scan: (listener: ScanListener) => Unsubscribe;
  /** Closes the current link, or cancels the current attempt, first. Rejects on a timeout. */
  connect: (matId: string) => Promise<ConnectedMat>;
  /** Closes the link or cancels the attempt. Does nothing if there is neither. */
  disconnect: () => void;
  /** Asks the system whether the link still exists, and fires `onDisconnect` if it does not. */
  verifyLink: () => Promise<void>;
  onEvent: (listener: (event: MatEvent) => void) => Unsubscribe;
  /** A notification could not be decoded, so an event may be missing. */
  onMalformedNotification: (listener: () => void) => Unsubscribe;
  /** Fires when an established link is lost, but not after `disconnect`. */
  onDisconnect: (listener: () => void) => Unsubscribe;
  onBatteryLevel: (listener: (batteryPercent: number) => void) => Unsubscribe;
};
