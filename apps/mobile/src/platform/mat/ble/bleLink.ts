import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { ConnectedMat } from '../MatClient';
import type { MatEmitters } from '../matEmitters';
import type { MatProfile } from '../profiles/MatProfile';
import { readOptionalValue } from './characteristics';
import { discoverProfile } from './discoverProfile';
import { monitorBattery, monitorEvents } from './monitors';

/** Covers the whole attempt. The library's own `timeout` option ends before service discovery. */
const CONNECT_TIMEOUT_MS = 10_000;

/** One connection attempt, and the link that it establishes. */
export type BleLink = {
  connection: Promise<ConnectedMat>;
  /** Idempotent. Resolves when the system has released the device. */
  close: () => Promise<unknown>;
  /** Like `close`, and emits `disconnect` if the link was established. */
  closeAsLost: () => void;
  verify: () => Promise<void>;
};

type BleLinkOptions = {
  manager: BleManager;
  matId: string;
  profiles: readonly MatProfile[];
  emitters: MatEmitters;
  /** The previous link's `close`. Until it resolves, its cancellation could end this attempt. */
  previousClose: Promise<unknown> | undefined;
};

export function openBleLink({
  manager,
  matId,
  profiles,
  emitters,
  previousClose,
}: BleLinkOptions): BleLink {
  const subscriptions: Subscription[] = [];
  let phase: 'connecting' | 'established' | 'closed' = 'connecting';
  let cancellation: Promise<unknown> = Promise.resolve();
  let rejectConnection: (error: Error) => void;
  const isOpen = (): boolean => phase !== 'closed';
  const timeoutTimer = setTimeout(() => void close(), CONNECT_TIMEOUT_MS);

  function cancelConnection(): Promise<unknown> {
    // The library rejects if the device is already disconnected.
    return manager.cancelDeviceConnection(matId).catch(() => null);
  }

  function close(): Promise<unknown> {
    if (!isOpen()) return cancellation;
    phase = 'closed';
    clearTimeout(timeoutTimer);
    subscriptions.forEach(subscription => subscription.remove());
    rejectConnection(new Error(`Connection to ${matId} timed out or was closed`));
    cancellation = cancelConnection();
    return cancellation;
  }

  function closeAsLost(): void {
    const wasEstablished = phase === 'established';
    void close();
    if (wasEstablished) emitters.disconnect.emit();
  }

  function assertOpen(): void {
    if (!isOpen()) throw new Error(`Link to ${matId} is closed`);
  }

  async function connectDevice(): Promise<string | null> {
    await previousClose;
    assertOpen();
    const device = await manager.connectToDevice(matId);
    // On Android, a cancellation that precedes the native connect call has no effect.
    if (!isOpen()) void cancelConnection();
    assertOpen();
    // Subscribed only now, because the event also fires for a failed or cancelled attempt.
    subscriptions.push(manager.onDeviceDisconnected(matId, closeAsLost));
    return device.name;
  }

  async function startMonitors(profile: MatProfile): Promise<void> {
    // iOS negotiates the MTU by itself and ignores the request. A mat that has already done so may refuse it.
    if (profile.requestedMtu)
      await manager.requestMTUForDevice(matId, profile.requestedMtu).catch(() => null);
    assertOpen();
    const context = { manager, matId, emitters, isOpen };
    subscriptions.push(monitorEvents(context, profile.events, closeAsLost));
    if (profile.batteryPercent) subscriptions.push(monitorBattery(context, profile.batteryPercent));
  }

  async function establishLink(): Promise<ConnectedMat> {
    const name = await connectDevice();
    const profile = await discoverProfile(manager, matId, profiles);
    await startMonitors(profile);
    const firmware = await readOptionalValue(manager, matId, profile.firmware);
    const batteryPercent = await readOptionalValue(manager, matId, profile.batteryPercent);
    assertOpen();
    phase = 'established';
    clearTimeout(timeoutTimer);
    if (batteryPercent !== null) emitters.batteryLevel.emit(batteryPercent);
    return { id: matId, name, firmware };
  }

  return {
    connection: new Promise((resolve, reject) => {
      rejectConnection = reject;
      establishLink().then(resolve, (error: Error) => {
        reject(error);
        void close();
      });
    }),
    close,
    closeAsLost,
    async verify() {
      if (phase !== 'established') return;
      const isConnected = await manager.isDeviceConnected(matId).catch(() => false);
      if (!isConnected) closeAsLost();
    },
  };
}
