import type { BleManager } from 'react-native-ble-plx';

import type { MatEvent } from '@/domain/capture/matEvent';

import { createBleMatClient } from '../bleMatClient';
import { listMatProfiles } from '../profiles/listMatProfiles';
import type { MatProfile } from '../profiles/MatProfile';
import { createFakeBleManager } from './fakeBleManager';
import { CHRONOPIC, GENERIC_MAT, HEADPHONES, type FakePeripheral } from './fakePeripherals';
import { installFakePlatform } from './fakePlatform';

type TestClientOptions = {
  /** The platform is iOS without it. */
  androidApiLevel?: number;
  peripherals?: FakePeripheral[];
  profiles?: MatProfile[];
};

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createTestClient({
  androidApiLevel,
  peripherals = [CHRONOPIC, GENERIC_MAT, HEADPHONES],
  profiles = listMatProfiles({ serviceUuid: 'FFF0', characteristicUuid: 'FFF1' }),
}: TestClientOptions = {}) {
  const permissions = installFakePlatform(androidApiLevel);
  const ble = createFakeBleManager(peripherals);
  const createManager = jest.fn(() => ble.manager as unknown as BleManager);
  const client = createBleMatClient({ createManager, profiles });
  const received = {
    events: [] as MatEvent[],
    batteryLevels: [] as number[],
    malformedCount: 0,
    disconnectCount: 0,
  };
  client.onEvent(event => received.events.push(event));
  client.onBatteryLevel(batteryPercent => received.batteryLevels.push(batteryPercent));
  client.onMalformedNotification(() => (received.malformedCount += 1));
  client.onDisconnect(() => (received.disconnectCount += 1));
  return { ble, client, createManager, permissions, received };
}

export async function connectTestClient(peripheral = CHRONOPIC) {
  const testClient = createTestClient({ peripherals: [peripheral] });
  await testClient.client.connect(peripheral.id);
  return testClient;
}
